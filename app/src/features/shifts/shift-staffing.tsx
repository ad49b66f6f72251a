import { applicationsApi } from '@dental-shifts/domain/applications/api';
import type { OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import { CLOSED_SHIFT_MESSAGES } from '@dental-shifts/domain/shifts/shift-summary';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../core/queries';
import { Notice } from '../../ui/notice';
import { PagedList } from '../../ui/paged-list';
import { ScrollColumn } from '../../ui/split-layout';
import { ApplicantCard } from '../applications/applicant-card';
import { SeriesLink } from '../shift-cards/series-link';
import { BookingCards } from './booking-cards';
import { PostAgainButton } from './post-again-button';
import { SuggestionsLink } from './suggestions-link';

interface ShiftStaffingProps {
  shift: OfficeShiftDetail;
  /** Scrolls with the content, below it. */
  footer?: ReactNode;
}

function ApplicantList({ shift, footer }: ShiftStaffingProps): ReactNode {
  return (
    <>
      <SeriesLink seriesId={shift.seriesId} detail="Confirm several dates at once" />
      <PagedList
        query={usePagedQuery(applicationsApi.listApplicants, { shiftId: shift.id })}
        getKey={({ applicationId }) => applicationId}
        renderItem={(applicant) => <ApplicantCard key={applicant.applicationId} shift={shift} applicant={applicant} />}
        empty={{ icon: 'people', title: 'Waiting for applicants', message: 'They appear here the moment they apply.' }}
        footer={
          <>
            <SuggestionsLink shift={shift} label="Who can work this shift" />
            {footer}
          </>
        }
      />
    </>
  );
}

/** The applicants of an open shift, the booking of a filled one, or why a closed one has neither. */
export function ShiftStaffing({ shift, footer }: ShiftStaffingProps): ReactNode {
  const { status, booking } = shift;
  if (status === 'open') return <ApplicantList shift={shift} footer={footer} />;
  return (
    <ScrollColumn>
      {booking ? (
        <BookingCards shift={shift} booking={booking} />
      ) : (
        <Notice tone="warning" action={<PostAgainButton shiftId={shift.id} variant="link" />}>
          {status === 'deleted' ? 'This shift was deleted.' : CLOSED_SHIFT_MESSAGES[status]}
        </Notice>
      )}
      <SeriesLink seriesId={shift.seriesId} detail="This shift is part of a series" />
      {footer}
    </ScrollColumn>
  );
}
