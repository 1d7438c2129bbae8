import type { Job } from './jobs';
import type { Route } from './routes';
import type { SocketHandler } from './sockets';

/** The ways into one area of the server. */
export interface Module {
  routes?: Route[];
  jobs?: Job[];
  socketHandlers?: SocketHandler[];
}
