import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { ApiError } from '@dental-shifts/domain/errors';
import { lockOwnShift } from '../../access/shifts';
import { defineRoute } from '../../core/route';
import { assertShiftOpen } from '../../views/shift-status';
import { buildEndApplications } from './end-applications';
import { notifyApplicants } from './notify-applicants';

export const declineApplicant = defineRoute(
  applicationsApi.declineApplicant,
  ({ actor, transact }, { shiftId, applicationId }) =>
    transact(async (tx) => {
      const shift = await lockOwnShift(tx, actor, shiftId);
      assertShiftOpen(shift, tx.now);
      const { providerId } = await buildEndApplications(tx, 'officeDeclined')
        .where('id', '=', applicationId)
        .where('shiftId', '=', shiftId)
        .executeTakeFirstOrThrow(
          () => new ApiError('conflict', 'This application is no longer waiting for an answer.'),
        );
      await notifyApplicants(tx, shift, [providerId], {
        type: 'applicationDeclined',
        title: 'The office declined your application',
      });
    }),
);
