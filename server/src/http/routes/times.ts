import {z} from 'zod';
import {isoMonthSchema, requiredText} from '../../../../src/model/fields';
import {prayerDaySchema} from '../../../../src/model/prayerDay';
import {zoneSchema} from '../../../../src/model/zone';
import {badParameter, problemSchema, sendProblem} from '../problems';
import {sendPrepared} from '../send';
import type {Routes} from './types';

export const monthQuery = z.object({
  zone: requiredText.toUpperCase().describe("A zone's code, such as WLY01."),
  month: isoMonthSchema.describe('A Gregorian month, such as 2027-02.'),
});

export const timeRoutes: Routes = async (app, {served, today}) => {
  app.get(
    '/zones',
    {
      schema: {
        summary: 'The zones in force on a day',
        querystring: z.object({
          // Not `isoDateSchema`: a refinement leaves garbage in the old heap.
          date: z
            .string()
            .date('must be a real date, as YYYY-MM-DD')
            .optional()
            .describe('YYYY-MM-DD. Today in Malaysia, if left out.'),
        }),
        response: {
          200: z.array(zoneSchema).describe('The zones, by code.'),
          400: badParameter,
        },
      },
    },
    ({query}, reply) =>
      sendPrepared(reply, served().snapshot.zonesOn(query.date ?? today())),
  );

  app.get(
    '/prayer-times',
    {
      schema: {
        summary: "A zone's published times for one month",
        querystring: monthQuery,
        response: {
          200: z
            .array(prayerDaySchema)
            .describe('The days in order. None, if not published yet.'),
          400: badParameter,
          404: problemSchema.describe('No zone has ever had this code.'),
          410: problemSchema.describe('Recalled: drop any copy of the month.'),
        },
      },
    },
    ({query}, reply) => {
      const timetable = served().snapshot.timetables.get(query.zone);
      const month = timetable?.month(query.month);
      if (!month) {
        sendProblem(reply, 404, 'No zone has this code. /zones lists them.');
      } else if (month === 'recalled') {
        sendProblem(reply, 410, "This month's times have been recalled.");
      } else {
        sendPrepared(reply, month.json);
      }
    },
  );
};
