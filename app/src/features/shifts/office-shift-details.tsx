import { formatAddress } from '@dental-shifts/domain/address';
import type { OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import { CLOSED_SHIFT_MESSAGES } from '@dental-shifts/domain/shifts/shift-summary';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { IconText, Notice } from '../../ui/notice';
import { BookingPanel } from '../bookings/booking-panel';
import { useCanCancel } from '../bookings/cancel-booking-button';
import { FavoriteButton } from '../provider-cards/favorite-button';
import { ProviderLink } from '../provider-cards/provider-identity';
import { NotesCard } from '../shift-cards/notes-card';
import { ShiftStatusBadge } from '../shift-cards/shift-badges';
import { TermsCard } from '../shift-cards/terms-card';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { DeleteShiftsButton } from './bulk-delete-bar';
import { CancelShiftsButton } from './cancel-shifts-button';

function PostAgainButton({
  shiftId,
  variant = 'secondary',
}: {
  shiftId: string;
  variant?: 'link' | 'secondary';
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      variant={variant}
      isCompact
      icon="repeat"
      label="Post again"
      onPress={() => navigation.navigate('PostShift', { copyOf: shiftId })}
    />
  );
}

function BookingCards({
  shift,
  booking,
}: {
  shift: OfficeShiftDetail;
  booking: NonNullable<OfficeShiftDetail['booking']>;
}): ReactNode {
  const navigation = useAppNavigation();
  const { provider, licenseNumber, conversationId } = booking;
  return (
    <>
      <Card>
        <ProviderLink provider={provider} branchId={shift.branchId} />
        {licenseNumber ? <IconText icon="license">License {licenseNumber}</IconText> : null}
        <Row isSpread>
          <ShiftStatusBadge shift={shift} />
          {conversationId ? (
            <Button
              variant="secondary"
              isCompact
              label="Message"
              onPress={() => navigation.navigate('Conversation', { conversationId })}
            />
          ) : null}
        </Row>
      </Card>
      <BookingPanel
        bookingId={booking.id}
        counterpartName={provider.fullName}
        afterTopRating={!provider.isFavorite && <FavoriteButton provider={provider} />}
        noShowAction={<PostAgainButton shiftId={shift.id} variant="link" />}
      />
    </>
  );
}

export function OfficeShiftDetails({ shift }: { shift: OfficeShiftDetail }): ReactNode {
  const { id: shiftId, status, booking, seriesId, posting } = shift;
  const navigation = useAppNavigation();
  const [reportCard, reportBatch] = useBatchReport();
  const canCancel = useCanCancel(booking?.id);
  const isOpen = status === 'open';
  return (
    <>
      {booking && <BookingCards shift={shift} booking={booking} />}
      {!booking && !isOpen && (
        <Notice tone="warning" action={<PostAgainButton shiftId={shiftId} variant="link" />}>
          {status === 'deleted' ? 'This shift was deleted.' : CLOSED_SHIFT_MESSAGES[status]}
        </Notice>
      )}
      {(isOpen || seriesId !== null) && (
        <ListCard>
          {isOpen && (
            <ListRow
              icon="people"
              color="accent"
              label="Who can work this shift"
              detail="Ping free professionals nearby"
              onPress={() => navigation.navigate('Suggestions', { shiftId })}
            />
          )}
          {seriesId ? (
            <ListRow
              icon="repeat"
              color="accent"
              label="Manage the series"
              detail="Confirm or cancel several dates at once"
              onPress={() => navigation.navigate('Series', { seriesId })}
            />
          ) : null}
        </ListCard>
      )}
      <TermsCard shift={shift} recareMinutes={posting.recareMinutes} />
      <NotesCard
        notesByLabel={{ Branch: `${shift.branchName}, ${formatAddress(shift.address)}`, Notes: posting.notes }}
      />
      {reportCard}
      <Row isSpread>
        {(isOpen || booking) && <PostAgainButton shiftId={shiftId} />}
        {isOpen && <DeleteShiftsButton shifts={[shift]} reportBatch={reportBatch} />}
        {canCancel && <CancelShiftsButton shifts={[shift]} reportBatch={reportBatch} />}
      </Row>
    </>
  );
}
