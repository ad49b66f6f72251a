import type { Feature } from '../../core/feature';
import { addDocuments, deleteDocument } from './documents';
import { expireLicenses, sendExpiryReminders } from './license-expiry';
import { listCredentials, listPendingLicenses, listProviderCredentials } from './list-credentials';
import { rejectLicense, revokeLicense, verifyLicense } from './review-license';
import { submitLicense } from './submit-license';

export const licensesFeature: Feature = {
  routes: [
    submitLicense,
    listCredentials,
    addDocuments,
    deleteDocument,
    listPendingLicenses,
    listProviderCredentials,
    verifyLicense,
    rejectLicense,
    revokeLicense,
  ],
  sweeps: [expireLicenses, sendExpiryReminders],
};
