import {createHash} from 'node:crypto';
import {book, MP3, PDF, surahs, versesOf} from '../fixtures/content';
import {daysOf} from '../fixtures/timetables';
import {kotaKinabalu, kualaLumpur, perlis} from '../fixtures/zones';

const zones = [kualaLumpur, kotaKinabalu, perlis];
const days = zones.flatMap(zone => daysOf(zone));

export const faults = {
  unreachable: () => Promise.reject(new Error('Network Error')),
  'a 500': () => ({status: 500, body: '{}'}),
  'an empty list': () => ({status: 200, body: '[]'}),
  'a Wi-Fi login page': () => ({status: 200, body: '<html>Log in</html>'}),
  silence: () => new Promise(() => {}),
};

/** The content service, behind an axios adapter. Tests change its fields. */
export function createFakeService() {
  function recordsFor({pathname, searchParams}: URL) {
    const [, root, kind, number] = pathname.split('/');
    if (root === 'prayer-times') {
      return service.days.filter(
        day =>
          day.zoneCode === searchParams.get('zone') &&
          day.date.startsWith(searchParams.get('month')),
      );
    }
    if (root !== 'content') {
      return service[root];
    }
    return number
      ? versesOf(surahs[number - 1])
      : (service.content[kind] ?? []);
  }

  const service = {
    zones,
    days,
    mosques: [],
    content: {books: [book], surahs},
    requests: [],
    sendsEtags: true,
    /** Given the address; what it returns replaces the reply. */
    fault: undefined,

    async answer(address: string, config?) {
      const url = new URL(address);
      const request = {url: url.pathname + url.search, status: undefined};
      service.requests.push(request);
      const media = {pdf: PDF, mp3: MP3}[address.slice(-3)];
      const reply = (await service.fault?.(request.url, config)) || {
        status: 200,
        body: media ?? JSON.stringify(recordsFor(url)),
      };
      const etag = service.sendsEtags
        ? createHash('md5').update(reply.body).digest('hex')
        : undefined;
      request.status =
        etag && etag === config?.headers['If-None-Match'] ? 304 : reply.status;
      return {...reply, status: request.status, headers: etag ? {etag} : {}};
    },

    async adapter(config) {
      const query = new URLSearchParams(
        JSON.parse(JSON.stringify(config.params ?? {})),
      );
      const aborted = new Promise((_, reject) =>
        config.signal.addEventListener('abort', () =>
          reject(new Error('canceled')),
        ),
      );
      const {status, body, headers} = await Promise.race([
        service.answer(`${config.baseURL}${config.url}?${query}`, config),
        aborted,
      ]);
      if (!config.validateStatus(status)) {
        throw new Error(`Request failed with status code ${status}`);
      }
      return {status, headers, config, data: status === 304 ? '' : body};
    },
  };
  return service;
}
