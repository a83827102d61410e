import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import type {ContentAddress} from '../../types/services';
import {guardAgainstStall} from './stallGuard';

export interface Endpoint {
  path: string;
  params?: object;
}

export type Reply =
  | {status: 'fresh'; records: unknown[]; etag?: string}
  | {status: 'unchanged' | 'missing' | 'gone'};

const BODILESS: Partial<Record<number, Reply>> = {
  304: {status: 'unchanged'},
  404: {status: 'missing'},
  410: {status: 'gone'},
};

export interface Api {
  /** Rejects on an error, a stall, or a body that is no JSON array. */
  get(endpoint: Endpoint, etag?: string): Promise<Reply>;
  /** True only if the service says that it has no such endpoint. */
  lacks(endpoint: Endpoint): Promise<boolean>;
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
    validateStatus: status => status === 200 || status in BODILESS,
  });
  const allows = (url: string): boolean =>
    /^https:\/\//i.test(url) || Boolean(allowsPlain?.(url));

  async function request(
    {path, params}: Endpoint,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>> {
    if (!allows(baseUrl)) {
      throw new Error('The content service must be reached over HTTPS.');
    }
    const controller = new AbortController();
    return guardAgainstStall(controller, onDownloadProgress =>
      http(path, {
        ...config,
        params,
        signal: controller.signal,
        onDownloadProgress,
      }),
    );
  }

  return {
    allows,
    urlOf: ({path, params}) => http.getUri({url: path, params}),
    lacks: async endpoint =>
      (await request(endpoint, {method: 'HEAD'})).status === 404,
    async get(endpoint, etag) {
      const {status, data, headers} = await request(endpoint, {
        headers: etag ? {'If-None-Match': etag} : {},
      });
      const bodiless = BODILESS[status];
      if (bodiless) {
        return bodiless;
      }
      if (!Array.isArray(data)) {
        throw new Error(`${endpoint.path} did not answer with a list.`);
      }
      return {
        status: 'fresh',
        records: data.map(withoutNulls),
        etag: headers.etag,
      };
    },
  };
}
