import axios from 'axios';
import type {ContentAddress} from '../../types/services';
import {guardAgainstStall} from './stallGuard';

export interface Endpoint {
  path: string;
  params?: object;
}

export type Reply =
  | {status: 'fresh'; records: unknown[]; etag?: string}
  | {status: 'unchanged' | 'gone'};

export interface Api {
  /** Rejects on an error, a stall, or a body that is no JSON array. */
  get(endpoint: Endpoint, etag?: string): Promise<Reply>;
  urlOf(endpoint: Endpoint): string;
  /** Whether the app may load or open an address. */
  allows(url: string): boolean;
}

/** Some services write null where ours leaves an optional field out. */
const withoutNulls = (record: unknown): unknown =>
  record instanceof Object && Object.values(record).includes(null)
    ? Object.fromEntries(
        Object.entries(record).filter(([, value]) => value !== null),
      )
    : record;

export function createApi({
  baseUrl,
  allowsPlain,
  adapter,
}: ContentAddress): Api {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    // React Native sends and keeps cookies unless it is told not to.
    withCredentials: false,
    validateStatus: status => [200, 304, 410].includes(status),
  });
  const allows = (url: string): boolean =>
    /^https:\/\//i.test(url) || Boolean(allowsPlain?.(url));

  return {
    allows,
    urlOf: ({path, params}) => http.getUri({url: path, params}),
    async get({path, params}, etag) {
      if (!allows(baseUrl)) {
        throw new Error('The content service must be reached over HTTPS.');
      }
      const controller = new AbortController();
      const {status, data, headers} = await guardAgainstStall(
        controller,
        onDownloadProgress =>
          http.get<unknown>(path, {
            params,
            headers: etag ? {'If-None-Match': etag} : {},
            signal: controller.signal,
            onDownloadProgress,
          }),
      );
      if (status !== 200) {
        return {status: status === 304 ? 'unchanged' : 'gone'};
      }
      if (!Array.isArray(data)) {
        throw new Error(`${path} did not answer with a list.`);
      }
      return {
        status: 'fresh',
        records: data.map(withoutNulls),
        etag: headers.etag,
      };
    },
  };
}
