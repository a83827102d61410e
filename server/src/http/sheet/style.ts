import {readFileSync} from 'node:fs';

// Inside the page, so that a saved or forwarded copy looks the same.
function fontFace(weight: number): string {
  const file = require.resolve(
    `@fontsource/sora/files/sora-latin-${weight}-normal.woff2`,
  );
  return `@font-face { font-family: Sora; font-weight: ${weight};
    src: url(data:font/woff2;base64,${readFileSync(file, 'base64')}); }`;
}

export const STYLE = `
${fontFace(400)}
${fontFace(600)}
@page { size: A4; margin: 10mm; }
* { box-sizing: border-box; margin: 0; }
html { print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body { font: 10pt/1.3 Sora, system-ui, sans-serif; color: #242424; }
b, h1, h2, th { font-weight: 600; }
section { display: flex; flex-direction: column; gap: 3mm; background: #fff; }

header { position: relative; flex: none; overflow: hidden; border-radius: 5mm;
  padding: 6mm 58mm 6mm 7mm; color: #fff; overflow-wrap: anywhere;
  background: linear-gradient(#135719, #2e7d32); }
header svg { position: absolute; right: 0; bottom: 0; width: 62mm; fill: #fff; }
header p { color: #e1ffd1; }
h1 { font-size: 24pt; line-height: 1.2; }
h1 small { display: block; font-size: 9pt; letter-spacing: .18em;
  text-transform: uppercase; color: #e1ffd1; }
h2 { margin-top: 3.5mm; font-size: 12pt; }
h2.long { font-size: 9.5pt; }
h2 + p { font-size: 8.5pt; }

table { width: 100%; border-spacing: 0; text-align: center; white-space: nowrap;
  font-variant-numeric: tabular-nums; }
th, td { padding: 0 1mm; }
thead th { height: 8.5mm; background: #e1ffd1; color: #135719; font-size: 8.5pt; }
thead .time { width: 8.5%; }
tbody th { font-weight: 400; }
tbody tr:nth-child(even) { background: #f0fdf4; }
tr > :first-child { padding-left: 3mm; border-radius: 2mm 0 0 2mm; }
tr > :last-child { border-radius: 0 2mm 2mm 0; }
td.time { color: #29476f; font-size: 10.5pt; }
.day { text-align: left; font-size: 8.5pt; }
.day b { display: inline-block; width: 1.5em; margin-right: .3em; text-align: right; }
.short { display: none; }
tbody tr.friday { background: #2e7d32; }
tr.friday > *, tr.friday > td.time { color: #fff; font-weight: 600; }
mark { padding: .4mm 2mm; border-radius: 4mm; background: #fef3c7;
  box-shadow: 0 0 0 .2mm #e9c46a; color: #78350f; font-weight: 600; }

footer { display: flex; justify-content: space-between; gap: 3mm 8mm; margin-top: auto;
  padding: 3mm 1mm 0; border-top: .3mm solid #b8e6b8; font-size: 7.5pt; line-height: 1.6;
  color: #464646; }
footer > :last-child { text-align: right; }
footer b { display: block; font-size: 9pt; line-height: 1.3; color: #2e7d32; }
footer mark { padding-block: 0; }

button { display: block; min-height: 44px; margin: 16px auto; padding: 0 40px;
  border: 0; border-radius: 12px; background: #2e7d32; color: #fff; font: inherit;
  font-weight: 600; cursor: pointer; }
button:active { background: #135719; }
.notice h1 { margin-bottom: 3mm; font-size: 16pt; }

@media print, (min-width: 800px) {
  /* The rows share what the heading leaves, so a long name adds no page. */
  .month { height: 276mm; box-sizing: content-box; break-inside: avoid; }
  table { flex: 0 1 calc(8.5mm + var(--days) * 8mm); }
}
@media print { button { display: none; } }
@media screen and (min-width: 800px) {
  body { background: #e8f8e8; }
  section { width: 190mm; margin: 16px auto; padding: 10mm; border-radius: 8px;
    box-shadow: 0 4px 24px #13571926; }
}
@media screen and (max-width: 799px) {
  section { padding: 8px; }
  tbody tr { height: 36px; }
}
@media screen and (max-width: 680px) {
  header { padding: 20px 104px 20px 16px; }
  header svg { width: 120px; }
  h1 { font-size: 18pt; }
  th, td { padding: 0 1px; }
  tr > :first-child { padding-left: 2px; }
  thead th, .day { font-size: 2.4vw; text-align: center; }
  thead .time { width: 10.2%; }
  td.time, .day b { font-size: 3vw; }
  td mark { padding: 2px; }
  .day b { display: block; width: auto; margin: 0; text-align: center; }
  .full { display: none; }
  .short { display: inline; }
  footer { flex-direction: column; font-size: 9pt; }
  footer > :last-child { text-align: left; }
}`;
