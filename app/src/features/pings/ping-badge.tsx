import type { Ping } from '@dental-shifts/domain/pings/api';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';

export function PingBadge({ ping: { status, isDeclined } }: { ping: Ping }): ReactNode {
  if (status === 'applied') return <Badge tone="accent" icon="check" label="Applied" />;
  if (status === 'sent') return <Badge tone="warning" icon="clock" label="Waiting" />;
  return <Badge label={isDeclined ? 'Not interested' : 'No answer'} />;
}
