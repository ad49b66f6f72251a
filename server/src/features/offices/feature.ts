import type { Feature } from '../../core/feature';
import { addBranch } from './add-branch';
import { createOffice } from './create-office';
import { deleteBranch, previewBranchDeletion } from './delete-branch';
import { editBranch } from './edit-branch';
import { getOffice } from './get-office';
import { lookUpZip } from './look-up-zip';
import { renameOffice } from './rename-office';

export const officesFeature: Feature = {
  routes: [
    createOffice,
    getOffice,
    renameOffice,
    lookUpZip,
    addBranch,
    editBranch,
    previewBranchDeletion,
    deleteBranch,
  ],
};
