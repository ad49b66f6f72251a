import type { Feature } from '../../core/feature';
import { listPings } from './list-pings';
import { declinePing } from './decline-ping';
import { sendPings } from './send-pings';

export const pingsFeature: Feature = { routes: [sendPings, declinePing, listPings] };
