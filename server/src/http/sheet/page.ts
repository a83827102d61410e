import {createHash} from 'node:crypto';
import {sheet as en} from '../../../../src/locales/en/sheet';
import {sheet as ms} from '../../../../src/locales/ms/sheet';
import type {Language} from '../../../../src/model/fields';
import {html, type Markup} from './html';
import {MOSQUE_DRAWING} from './mosqueDrawing';
import {STYLE} from './style';

export const WORDS = {ms, en};

export type Notice = 'unknownZone' | 'unpublished' | 'recalled';

/** The only script that the page may run. */
export const PRINT = 'print()';

const POLICY = [
  "default-src 'none'",
  'font-src data:',
  'img-src data:',
  "style-src 'unsafe-inline'",
  `script-src 'unsafe-hashes' 'sha256-${createHash('sha256').update(PRINT).digest('base64')}'`,
].join('; ');

export const page = (language: Language, title: string, body: Markup): string =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${{markup: `<style>${STYLE}</style>`}}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`.markup;

/** Says why a shared link has no timetable behind it. */
export function noticePage(notice: Notice, language: Language): string {
  const {title, advice} = WORDS[language][notice];
  return page(
    language,
    title,
    html`<section class="notice">
      <header>
        ${MOSQUE_DRAWING}
        <h1>${title}</h1>
        <p>${advice}</p>
      </header>
    </section>`,
  );
}
