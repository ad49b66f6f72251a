import type { TicketSummary } from '@dental-shifts/domain/support/api';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';

export function TicketStatusBadge({ status }: Pick<TicketSummary, 'status'>): ReactNode {
  return status === 'open' ? <Badge tone="accent" label="Open" /> : <Badge icon="check" label="Resolved" />;
}
