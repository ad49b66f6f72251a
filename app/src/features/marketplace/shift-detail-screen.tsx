import { formatDate } from '@dental-shifts/domain/local-date';
import { marketplaceApi, type ProviderShiftDetail } from '@dental-shifts/domain/marketplace/api';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { BookingPanel } from '../bookings/booking-panel';
import { SyncFailedNotice } from '../calendar/sync-failed-notice';
import { useSearchOrigin } from '../distance/use-search-origin';
import { ModerationMenu } from '../moderation/moderation-menu';
import { formatShiftHours } from '../shift-cards/format-shift-hours';
import { NotesCard } from '../shift-cards/notes-card';
import { SeriesLink } from '../shift-cards/series-link';
import { ProviderShiftBadges } from '../shift-cards/shift-badges';
import { TermsCard } from '../shift-cards/terms-card';
import { ApplicationStatusNotice } from './application-status-notice';
import { OfficeCard } from './office-card';
import { ShiftActions } from './shift-actions';

function ShiftHeading({ shift }: { shift: ProviderShiftDetail }): ReactNode {
  return (
    <Stack gap={0}>
      <Row gap={4} isWrapping style={{ marginBottom: 8 }}>
        <ProviderShiftBadges shift={shift} />
      </Row>
      <Heading variant="title">{formatDate(shift.localDate, 'long')}</Heading>
      <Text variant="subheading" color="muted" style={{ fontWeight: '500' }}>
        {formatShiftHours(shift)}
      </Text>
    </Stack>
  );
}

function ShiftDetails({ shift }: { shift: ProviderShiftDetail }): ReactNode {
  const { seriesId, bookingId, branch } = shift;
  return (
    <>
      <ShiftHeading shift={shift} />
      {bookingId ? <SyncFailedNotice bookingId={bookingId} /> : <ApplicationStatusNotice shift={shift} />}
      {bookingId ? <BookingPanel bookingId={bookingId} counterpartName={shift.officeName} /> : null}
      {!bookingId && <SeriesLink seriesId={seriesId} detail="Apply to several dates at once" />}
      <TermsCard shift={shift} recareMinutes={shift.recareMinutes} />
      <OfficeCard shift={shift} />
      <NotesCard
        notesByLabel={{
          'Notes from the office': shift.notes,
          'Practice software': branch.software.join(', '),
          Parking: branch.parkingNotes,
          'What to wear': branch.dressNotes,
        }}
      />
    </>
  );
}

export function ShiftDetailScreen({ route }: ScreenProps<'Shift'>): ReactNode {
  const query = useApiQuery(
    marketplaceApi.getShift,
    { shiftId: route.params.shiftId },
    { unkeyedInput: useSearchOrigin().coordinates },
  );
  const shift = query.data;
  const hasActions = shift && (shift.status === 'open' || shift.conversationId !== null);
  return (
    <Screen
      title={shift ? `${ROLE_LABELS[shift.role]} shift` : 'Shift'}
      headerActions={shift && <ModerationMenu counterpartId={shift.officeId} name={shift.officeName} />}
      footer={hasActions && <ShiftActions shift={shift} />}
    >
      <QueryView query={query}>{(loaded) => <ShiftDetails shift={loaded} />}</QueryView>
    </Screen>
  );
}
