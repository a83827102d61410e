import {mosqueSchema, type Mosque} from '../../model/mosque';
import type {blurredQuery} from '../../model/mosqueSearch';
import type {Api} from './client';

export async function fetchMosques(
  api: Api,
  params: ReturnType<typeof blurredQuery>,
): Promise<Mosque[]> {
  const reply = await api.get({path: '/mosques', params});
  const records = reply.status === 'fresh' ? reply.records : undefined;
  const mosques =
    records?.flatMap(record => mosqueSchema.safeParse(record).data ?? []) ?? [];
  if (mosques.length === 0 && records?.length !== 0) {
    throw new Error('No mosque of the reply could be read.');
  }
  return mosques;
}
