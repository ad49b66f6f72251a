import { isActiveApplication } from '@dental-shifts/domain/applications/application-status';
import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import type { ShiftStatus, ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../ui/badge';

const STATUS_BADGES: Record<Exclude<ShiftStatus, 'open'>, BadgeProps> = {
  filled: { label: 'Confirmed', tone: 'accent', icon: 'check' },
  completed: { label: 'Completed', icon: 'check' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  expired: { label: 'Expired' },
  deleted: { label: 'Removed' },
};

/** `isParty` is false for a provider who does not hold the shift's booking. */
export function ShiftStatusBadge({
  shift: { status, isShortNotice },
  isParty = true,
}: {
  shift: ShiftSummary;
  isParty?: boolean;
}): ReactNode {
  if (status === 'open') return isShortNotice && <Badge tone="warning" icon="zap" label="Short notice" />;
  if (!isParty && (status === 'filled' || status === 'completed')) return <Badge label="Filled" />;
  return <Badge {...STATUS_BADGES[status]} />;
}

/** Where a provider stands with a shift. */
export function ProviderShiftBadges({ shift }: { shift: ProviderShift }): ReactNode {
  const { application, status, hasClash } = shift;
  const appliedLabel = application?.status === 'countered' ? 'Countered' : 'Applied';
  return (
    <>
      <ShiftStatusBadge shift={shift} isParty={shift.bookingId !== null} />
      {status === 'open' &&
        isActiveApplication(application) &&
        (application?.hasLapsed ? (
          <Badge tone="warning" label="Application lapsed" />
        ) : (
          <Badge tone="accent" icon="check" label={appliedLabel} />
        ))}
      {hasClash && <Badge tone="danger" icon="alert" label="Clashes with a booking" />}
    </>
  );
}
