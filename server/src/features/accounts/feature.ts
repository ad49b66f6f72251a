import type { Feature } from '../../core/feature';
import { deleteAccount, previewAccountDeletion } from './delete-account';
import { findUser } from './find-user';
import { listStaffActions } from './list-staff-actions';
import { removeDelegate } from './remove-delegate';
import { reinstateUser, suspendUser } from './suspend-user';

export const accountsFeature: Feature = {
  routes: [
    previewAccountDeletion,
    deleteAccount,
    removeDelegate,
    findUser,
    suspendUser,
    reinstateUser,
    listStaffActions,
  ],
};
