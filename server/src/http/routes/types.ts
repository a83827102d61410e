import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import type {IsoDate} from '../../../../src/model/calendar';
import type {Language} from '../../../../src/model/fields';
import type {Served} from '../watchSource';

export interface RouteOptions {
  /** A route asks once per request, so its reply is from one publication. */
  served(): Served;
  /** Malaysia's date. */
  today(): IsoDate;
  mediaDir: string;
  /** Whose word the printed timetable says it is. */
  issuerName: Record<Language, string>;
}

export type Routes = FastifyPluginAsyncZod<RouteOptions>;
