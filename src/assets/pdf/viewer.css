html {
  /* The script keeps the reader's place, since Safari cannot. */
  overflow-anchor: none;
  /* Pinching stays the system's. A double tap comes to the script. */
  touch-action: manipulation;
}

body {
  margin: 0;
  background: #e5e7eb;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #1f2320;
  }
}

main {
  box-sizing: border-box;
  padding: 0 8px;
}

main.enlarged {
  width: 200%;
}

.slot {
  box-sizing: border-box;
  padding-top: 8px;
}

/* So that the last page can reach the top, and count as the one being read. */
.slot:last-child {
  min-height: 100vh;
  padding-bottom: 8px;
}

.paper {
  position: relative;
  overflow: hidden;
  background: #fff;
  box-shadow: 0 1px 3px #0003;
}

.paper canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* Unseen text over the print, for screen readers and for selecting. */
.text {
  position: absolute;
  top: 50%;
  left: 50%;
  transform: translate(-50%, -50%) rotate(var(--rotation));
  line-height: 1;
  -webkit-text-size-adjust: none;
}

.text span,
.text br {
  position: absolute;
  color: transparent;
  white-space: pre;
  transform-origin: 0 0;
}

.text ::selection {
  background: #2c9b2840;
  color: transparent;
}

/* pdf.js measures text on a canvas that it adds to the body. */
.hiddenCanvasElement {
  display: none;
}
