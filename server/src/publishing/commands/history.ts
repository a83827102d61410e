import moment from 'moment';
import {MALAYSIA_OFFSET_MINUTES} from '../../../../src/model/calendar';
import type {Desk} from '../draft';

/** Every publication, oldest first, so that the latest is beside the prompt. */
export async function history({db}: Desk): Promise<string> {
  const publications = await db
    .selectFrom('publications')
    .selectAll()
    .orderBy('id')
    .execute();
  const entries = publications.map(
    ({id, published_at, editor, action, summary}) => {
      const when = moment(published_at)
        .utcOffset(MALAYSIA_OFFSET_MINUTES)
        .format('YYYY-MM-DD HH:mm [MYT]');
      return `${`${id}`.padEnd(4)} ${when}  ${editor}  ${action}\n     ${summary}`;
    },
  );
  return entries.join('\n') || 'Nothing has been published yet.';
}
