import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { listApplicationActions } from '@dental-shifts/domain/marketplace/actions';
import type { ProviderShiftDetail } from '@dental-shifts/domain/marketplace/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../core/navigation';
import { showToast } from '../../core/toasts';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { CancelBookingButton } from '../bookings/cancel-booking-button';
import { useBooking } from '../bookings/use-booking';
import { AddToCalendarButton } from '../calendar/add-to-calendar-button';
import { CommitmentContent, IneligibleContent, PROMPT_TITLES } from './apply-prompts';
import { CounterSheet } from './counter-sheet';

/** Offered until the shift starts. */
function UpcomingBookingActions({ bookingId }: { bookingId: string }): ReactNode {
  if (!useBooking(bookingId)?.actions.includes('cancel')) return null;
  return (
    <>
      <AddToCalendarButton bookingId={bookingId} style={styles.action} />
      <CancelBookingButton bookingId={bookingId} style={styles.action} />
    </>
  );
}

export function ShiftActions({ shift }: { shift: ProviderShiftDetail }): ReactNode {
  const { id: shiftId, version: shiftVersion, bookingId, conversationId, ineligibility, canBookInstantly } = shift;
  const navigation = useAppNavigation();
  const actions = listApplicationActions(shift);
  // The prompts share one sheet, because iOS cannot present a modal while another is being dismissed.
  const [prompt, setPrompt] = useState<keyof typeof PROMPT_TITLES | 'counter' | null>(null);
  const closePrompt = (): void => setPrompt(null);
  const withdrawal = useCommand(applicationsApi.withdrawApplication, { successMessage: 'Application withdrawn' });
  const application = useCommand(hiringApi.applyToShift, {
    onSuccess(result) {
      closePrompt();
      showToast(result.bookingId ? "You're booked" : 'Application sent');
    },
  });

  function startApplying(): void {
    if (ineligibility) setPrompt('ineligible');
    else if (canBookInstantly) setPrompt('commitment');
    else application.run({ shiftId, shiftVersion });
  }

  const applyButton = (
    <Button
      label={canBookInstantly ? 'Book now' : 'Apply'}
      command={application}
      onPress={startApplying}
      style={styles.mainAction}
    />
  );
  return (
    <Row isWrapping>
      <Button
        variant="secondary"
        label="Message"
        onPress={() =>
          conversationId ? navigation.navigate('Conversation', { conversationId }) : setPrompt('message')
        }
        style={styles.action}
      />
      {actions.includes('counter') && (
        <Button
          variant="secondary"
          label="Counter"
          requiresConnection
          onPress={() => setPrompt(ineligibility ? 'ineligible' : 'counter')}
          style={styles.action}
        />
      )}
      {actions.includes('apply') && applyButton}
      {actions.includes('withdraw') && (
        <Button
          variant="danger"
          label="Withdraw"
          command={withdrawal}
          onPress={() => withdrawal.run({ shiftId })}
          style={styles.action}
        />
      )}
      {bookingId ? <UpcomingBookingActions bookingId={bookingId} /> : null}

      {prompt === 'counter' && <CounterSheet shift={shift} onClose={closePrompt} />}
      {prompt && prompt !== 'counter' && (
        <Sheet
          title={PROMPT_TITLES[prompt]}
          onClose={closePrompt}
          footer={prompt === 'message' && <Row>{applyButton}</Row>}
        >
          {prompt === 'message' && (
            <Text>
              You can message the office once you have applied or they have invited you. Withdrawing an application
              costs nothing.
            </Text>
          )}
          {prompt === 'ineligible' && <IneligibleContent shift={shift} onClose={closePrompt} />}
          {prompt === 'commitment' && (
            <CommitmentContent
              shift={shift}
              command={application}
              onPress={() => application.run({ shiftId, shiftVersion, acceptsInstantBooking: true })}
            />
          )}
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The padding fits three buttons in one row on a screen of 360 points.
  action: { flexGrow: 1, paddingHorizontal: 10 },
  mainAction: { flexGrow: 2 },
});
