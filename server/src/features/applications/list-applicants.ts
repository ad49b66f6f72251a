import { applicationsApi, type Applicant } from '@dental-shifts/domain/applications/api';
import {
  ACTIVE_APPLICATION_STATUSES,
  hasApplicationLapsed,
} from '@dental-shifts/domain/applications/application-status';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { applyOffer } from '@dental-shifts/domain/shifts/terms';
import { sql, type SelectQueryBuilder } from 'kysely';
import { loadOwnShift } from '../../access/shifts';
import type { Database, Row } from '../../core/database';
import type { DB } from '../../core/database-types';
import { paginateQuery, toPage } from '../../core/paging';
import { defineRoute } from '../../core/route';
import { isBlockedPair } from '../../views/provider-conditions';
import { loadProviderSummaries } from '../../views/provider-summary';
import { isShiftOpen } from '../../views/shift-status';

type ApplicationRow = Row<'applications'> & { conversationId: string };

/** The unanswered applications that the office may see. */
export function selectReceivedApplications(
  db: Database,
  officeId: string,
): SelectQueryBuilder<DB, 'applications', object> {
  return db
    .selectFrom('applications')
    .where('applications.status', 'in', ACTIVE_APPLICATION_STATUSES)
    .where((eb) => eb.not(isBlockedPair(eb.ref('applications.providerId'), officeId)));
}

function joinConversations(
  applications: SelectQueryBuilder<DB, 'applications', object>,
): SelectQueryBuilder<DB, 'applications' | 'conversations', ApplicationRow> {
  return applications
    .innerJoin('conversations', (join) =>
      join
        .onRef('conversations.shiftId', '=', 'applications.shiftId')
        .onRef('conversations.providerId', '=', 'applications.providerId'),
    )
    .selectAll('applications')
    .select('conversations.id as conversationId');
}

function toReceivedApplication(
  application: ApplicationRow,
  shift: Row<'shifts'>,
  now: Date,
): Omit<Applicant, 'provider'> {
  return {
    applicationId: application.id,
    conversationId: application.conversationId,
    isCounter: application.status === 'countered',
    terms: applyOffer(shift, application),
    hasLapsed: hasApplicationLapsed(application, shift, now),
  };
}

export const listApplicants = defineRoute(
  applicationsApi.listApplicants,
  async ({ db, actor, now }, { shiftId, cursor }) => {
    const shift = await loadOwnShift(db, actor, shiftId);
    const query = joinConversations(selectReceivedApplications(db, actor.officeId)).where(
      'applications.shiftId',
      '=',
      shiftId,
    );
    const rows = await paginateQuery(query, {
      columns: ['appliedAt', 'applications.id'],
      direction: 'asc',
      cursor,
    }).execute();

    const getProvider = await loadProviderSummaries(
      db,
      shift,
      rows.map(({ providerId }) => providerId),
    );
    return toPage(
      rows,
      (row) => [row.appliedAt, row.id],
      (row) => ({
        ...toReceivedApplication(row, shift, now),
        provider: getProvider(row.providerId),
        conversationId: row.conversationId,
      }),
    );
  },
);

export const listSeriesApplicants = defineRoute(
  applicationsApi.listSeriesApplicants,
  async ({ db, actor, now }, { seriesId }) => {
    const shifts = await db
      .selectFrom('shifts')
      .selectAll()
      .where('seriesId', '=', seriesId)
      .where('officeId', '=', actor.officeId)
      .where(isShiftOpen(now))
      .orderBy('startsAt')
      .execute();
    const [firstShift] = shifts;
    if (!firstShift) return [];

    const received = selectReceivedApplications(db, actor.officeId).where(
      'applications.shiftId',
      'in',
      shifts.map(({ id }) => id),
    );
    const ranking = await received
      .select('providerId')
      .groupBy('providerId')
      .orderBy(sql`count(*) DESC, min(applied_at), provider_id`)
      .limit(PAGE_SIZE)
      .execute();
    const providerIds = ranking.map(({ providerId }) => providerId);
    const applications = await joinConversations(received)
      .where('applications.providerId', '=', sql<string>`ANY(${providerIds})`)
      .execute();
    const applicationsByKey = new Map(
      applications.map((application) => [application.providerId + application.shiftId, application]),
    );

    const getProvider = await loadProviderSummaries(db, firstShift, providerIds);
    return providerIds.map((providerId) => ({
      provider: getProvider(providerId),
      applications: shifts.flatMap((shift) => {
        const application = applicationsByKey.get(providerId + shift.id);
        if (!application) return [];
        return {
          ...toReceivedApplication(application, shift, now),
          shiftId: shift.id,
          shiftVersion: shift.version,
          localDate: shift.localDate,
        };
      }),
    }));
  },
);
