import type { RegisteredJob, Sweep } from './jobs';
import type { Route } from './route';

/** What a feature adds to the server. */
export interface Feature {
  routes: Route[];
  jobs?: RegisteredJob[];
  sweeps?: Sweep[];
}
