import type {FastifyReply} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {LruMap} from 'toad-cache';
import type {Language} from '../../../../src/model/fields';
import {HTML_TYPE} from '../headers';
import {prepare, type Prepared} from '../prepared';
import {badParameter, withStatus} from '../problems';
import {sendPrepared} from '../send';
import {monthSheet} from '../sheet/monthSheet';
import {noticePage, type Notice} from '../sheet/page';
import {lang} from './parameters';
import {monthQuery} from './times';
import type {Routes} from './types';

/** Each holds its fonts, so only about two months of every zone are kept. */
const KEPT_SHEETS = 300;

const NOTICE_STATUS: Record<Notice, number> = {
  unknownZone: 404,
  unpublished: 404,
  recalled: 410,
};

function sendNotice(
  reply: FastifyReply,
  notice: Notice,
  language: Language,
): void {
  withStatus(reply, NOTICE_STATUS[notice])
    .type(HTML_TYPE)
    .send(noticePage(notice, language));
}

const htmlReply = (description: string): object => ({
  description,
  content: {'text/html': {schema: {type: 'string'}}},
});

/** A zod schema can describe only a JSON reply. */
const withHtmlReplies: typeof jsonSchemaTransform = route => {
  const {schema, url} = jsonSchemaTransform(route);
  const response = {
    ...schema.response,
    200: htmlReply('A page that prints on one A4 sheet.'),
    404: htmlReply('The zone is unknown, or the month is not published yet.'),
    410: htmlReply('The month has been recalled.'),
  };
  return {url, schema: {...schema, response}};
};

export const sheetRoutes: Routes = async (app, {served, issuerName}) => {
  const sheets = new LruMap<Promise<Prepared>>(KEPT_SHEETS);

  app.get(
    '/prayer-times/sheet',
    {
      schema: {
        summary: "A zone's month as a page to print",
        querystring: monthQuery.extend({lang}),
        response: {400: badParameter},
      },
      config: {swaggerTransform: withHtmlReplies},
    },
    async ({query}, reply) => {
      const {snapshot, version} = served();
      const language = query.lang;
      const timetable = snapshot.timetables.get(query.zone);
      const month = timetable?.month(query.month);
      if (!timetable || !month) {
        sendNotice(reply, 'unknownZone', language);
      } else if (month === 'recalled') {
        sendNotice(reply, 'recalled', language);
      } else if (month.days.length === 0) {
        sendNotice(reply, 'unpublished', language);
      } else {
        const key = [version, query.zone, query.month, language].join(' ');
        const wording = {language, issuerName: issuerName[language]};
        const sheet =
          sheets.get(key) ??
          prepare(
            HTML_TYPE,
            Buffer.from(monthSheet(timetable.lives, month.days, wording)),
          );
        sheets.set(key, sheet);
        sendPrepared(reply, await sheet);
      }
      return reply;
    },
  );
};
