import { isActiveApplication } from '@dental-shifts/domain/applications/application-status';
import { listApplicationActions } from '@dental-shifts/domain/marketplace/actions';
import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { formatRate } from '@dental-shifts/domain/money';
import { formatCount } from '@dental-shifts/domain/plural';
import type { ShiftStatus, ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../ui/badge';

const STATUS_BADGES: Record<Exclude<ShiftStatus, 'open'>, BadgeProps> = {
  filled: { label: 'Confirmed', tone: 'accent', icon: 'check' },
  completed: { label: 'Completed', tone: 'accent', icon: 'check' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  expired: { label: 'Expired', tone: 'warning' },
  deleted: { label: 'Removed', tone: 'warning' },
};

/** `isParty` is false for a provider who does not hold the shift's booking. */
export function ShiftStatusBadge({
  shift: { status, isShortNotice, isDisputed },
  isParty = true,
}: {
  shift: ShiftSummary & { isDisputed?: boolean };
  isParty?: boolean;
}): ReactNode {
  if (isDisputed) return <Badge tone="warning" icon="flag" label="On hold" />;
  if (status === 'open') return isShortNotice && <Badge tone="warning" icon="zap" label="Short notice" />;
  if (!isParty && (status === 'filled' || status === 'completed')) return <Badge tone="warning" label="Filled" />;
  return <Badge {...STATUS_BADGES[status]} />;
}

export function LaterDatesBadge({ count }: { count: number }): ReactNode {
  return count > 0 && <Badge tone="accent" icon="repeat" label={formatCount(count, 'more date')} />;
}

function ApplicationBadge({ application }: Pick<ProviderShift, 'application'>): ReactNode {
  if (!application || !isActiveApplication(application)) return null;
  if (application.hasLapsed) return <Badge tone="warning" label="Apply again" />;
  const label = application.status === 'countered' ? `Countered ${formatRate(application.terms.rateCents)}` : 'Applied';
  return <Badge tone="accent" icon="check" label={label} />;
}

export function ProviderShiftBadges({ shift }: { shift: ProviderShift }): ReactNode {
  const canApply = listApplicationActions(shift).includes('apply') && !shift.hasClash;
  return (
    <>
      <ShiftStatusBadge shift={shift} isParty={shift.bookingId !== null} />
      {shift.status === 'open' && <ApplicationBadge application={shift.application} />}
      {canApply && shift.isNegotiable && <Badge tone="accent" label="Negotiable" />}
      {shift.hasClash && <Badge tone="danger" icon="alert" label="Clashes with a booking" />}
    </>
  );
}
