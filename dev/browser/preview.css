:root {
  color-scheme: light dark;
}
html,
body {
  height: 100%;
  margin: 0;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  overflow: hidden;
  background: light-dark(#e5e7eb, #050806);
  font:
    13px/1.5 Sora-Regular,
    sans-serif;
}
main {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: light-dark(#fff, #0f1511);
}
#phone {
  display: flex;
  flex-direction: column;
  height: 100%;
}
#mark {
  position: absolute;
  top: 0;
  left: 50%;
  margin: 0;
  padding: 0 8px;
  transform: translateX(-50%);
  border-radius: 0 0 6px 6px;
  background: #fef3c7;
  color: #78350f;
  font-size: 8px;
  white-space: nowrap;
  pointer-events: none;
}
#panel {
  display: none;
}

@media (min-width: 900px) {
  main {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    box-shadow:
      0 12px 48px #0003,
      0 0 0 1px #8883;
  }
  #panel {
    display: grid;
    gap: 10px;
    width: 260px;
    max-height: calc(100% - 72px);
    padding: 20px;
    overflow-y: auto;
    border-radius: 20px;
    background: light-dark(#fff, #1a231c);
  }
  #panel h2 {
    margin: 0;
    font: 15px Sora-SemiBold;
  }
  #panel label {
    display: grid;
    gap: 2px;
  }
  #panel label:has([type='checkbox']) {
    display: flex;
    gap: 6px;
  }
  #panel :is(input, select, button) {
    min-width: 0;
    padding: 4px;
    font: inherit;
    accent-color: #2e7d32;
  }
  #panel ol {
    margin: 0;
    padding: 0;
    list-style: none;
    font-size: 11px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  #panel li {
    padding: 4px 0;
    border-top: 1px solid #8883;
  }
}
