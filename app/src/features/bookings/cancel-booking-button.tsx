import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Icon } from '../../ui/icon';
import { Card, Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Hint, Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';

/** The request names the penalty on display. If that has risen, the server refuses and the sheet shows the new one. */
function CancellationWarning({ bookingId, onClose }: { bookingId: string; onClose: () => void }): ReactNode {
  const preview = useApiQuery(bookingsApi.previewCancellation, { bookingId });
  const cancellation = useCommand(bookingsApi.cancelBooking, { successMessage: 'Shift cancelled', onSuccess: onClose });

  function cancelBooking(): void {
    if (preview.data) cancellation.run({ bookingId, acceptedPenaltyPoints: preview.data.penaltyPoints });
  }

  const command = { isPending: preview.isLoading || cancellation.isPending };
  return (
    <ConfirmSheet
      title="Cancel this shift?"
      keepLabel="Keep shift"
      onClose={onClose}
      action={{ label: 'Cancel shift', command, onPress: cancelBooking }}
    >
      <QueryView query={preview} skeletonCount={1}>
        {({ isLate, penaltyPoints, reliability, reliabilityAfter }) => (
          <>
            <Text>
              {isLate ? 'It starts within 24 hours, so cancelling' : 'Cancelling'} lowers your reliability rating by{' '}
              {penaltyPoints} points.
            </Text>
            <Card accessible role="img" aria-label={`Your reliability goes from ${reliability} to ${reliabilityAfter}`}>
              <Row>
                <Hint style={{ flex: 1 }}>Your reliability</Hint>
                <Text variant="heading">{reliability}</Text>
                <Icon name="arrowRight" />
                <Text variant="heading" color="danger">
                  {reliabilityAfter}
                </Text>
              </Row>
            </Card>
          </>
        )}
      </QueryView>
    </ConfirmSheet>
  );
}

export function CancelBookingButton({ bookingId, style }: { bookingId: string; style: ViewStyle }): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <Button variant="danger" label="Cancel" requiresConnection onPress={sheet.open} style={style} />
      {sheet.isOpen && <CancellationWarning bookingId={bookingId} onClose={sheet.close} />}
    </>
  );
}
