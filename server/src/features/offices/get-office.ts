import { pickAddress } from '@dental-shifts/domain/address';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { listBranches } from '../../access/branches';
import { defineRoute } from '../../core/route';
import { getClockTimeInZone, getDateInZone } from '../../geo/time-zones';

export const getOffice = defineRoute(officesApi.getOffice, async ({ db, actor, now }) => {
  const office = await db
    .selectFrom('offices')
    .select(['id', 'name'])
    .where('id', '=', actor.officeId)
    .executeTakeFirstOrThrow();
  const branches = await listBranches(db, office.id);
  return {
    ...office,
    branches: branches.map((branch) => ({
      ...branch,
      address: pickAddress(branch),
      today: getDateInZone(now, branch.timeZone),
      currentTime: getClockTimeInZone(now, branch.timeZone),
    })),
  };
});
