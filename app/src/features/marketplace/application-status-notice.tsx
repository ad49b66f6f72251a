import { isActiveApplication, type ApplicationEndReason } from '@dental-shifts/domain/applications/application-status';
import type { ProviderShiftDetail } from '@dental-shifts/domain/marketplace/api';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { CLOSED_SHIFT_MESSAGES } from '@dental-shifts/domain/shifts/shift-summary';
import { formatDayTotal, formatOffer } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

const END_REASON_MESSAGES: Record<ApplicationEndReason, string> = {
  officeDeclined: 'The office declined your application.',
  shiftFilled: 'This shift is open again. Apply again if you still want it.',
  providerWithdrew: 'You withdrew your application.',
  bookedElsewhere: 'We withdrew your application when you were booked for the same hours.',
  shiftChanged: 'The office changed this shift. Apply again if it still suits you.',
  bookingCancelled: 'Your booking was cancelled, and the shift is open again.',
};

function PingNotice({ shift }: { shift: ProviderShiftDetail }): ReactNode {
  const decline = useCommand(pingsApi.declinePing, { successMessage: 'We let the office know' });
  return (
    <Notice
      icon="send"
      action={
        <Button
          variant="link"
          isCompact
          label="Not interested"
          command={decline}
          onPress={() => decline.run({ shiftId: shift.id })}
        />
      }
    >
      {shift.officeName} invited you.
    </Notice>
  );
}

function ClosedShiftNotice({ message }: { message: string }): ReactNode {
  const navigation = useAppNavigation();
  const openMarketplace = (): void => navigation.popTo('Tabs', { screen: 'Marketplace' });
  return (
    <Notice tone="warning" action={<Button variant="link" isCompact label="Find shifts" onPress={openMarketplace} />}>
      {message}
    </Notice>
  );
}

/** For a shift that the provider is not booked for: why it closed, else the status of their ping or application. */
export function ApplicationStatusNotice({ shift }: { shift: ProviderShiftDetail }): ReactNode {
  const { status, application } = shift;
  if (status !== 'open') return <ClosedShiftNotice message={CLOSED_SHIFT_MESSAGES[status]} />;
  if (shift.hasUnansweredPing) return <PingNotice shift={shift} />;
  if (application?.endReason) return <Notice>{END_REASON_MESSAGES[application.endReason]}</Notice>;
  if (!application && shift.hasClash && shift.isNegotiable)
    return <Notice>You are booked during these hours, but you can counter with others.</Notice>;
  if (!application || !isActiveApplication(application)) return null;
  if (application.hasLapsed)
    return <Notice tone="warning">The arrival time has passed. Apply again if you can still come.</Notice>;

  const { terms } = application;
  return (
    <Notice icon="clock">
      Waiting for the office.
      {application.status === 'countered' && ` You asked for ${formatOffer(terms)} (${formatDayTotal(terms)}).`}
    </Notice>
  );
}
