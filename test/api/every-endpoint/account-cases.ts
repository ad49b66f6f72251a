import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { authApi } from '@dental-shifts/domain/auth/api';
import { callsApi } from '@dental-shifts/domain/calls/api';
import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { settingsApi } from '@dental-shifts/domain/settings/api';
import { supportApi } from '@dental-shifts/domain/support/api';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { AUSTIN_ADDRESS, SAMPLE_PASSWORD } from '../../../dev/fixtures/accounts';
import {
  ALL_CALLERS,
  ANY_ACCOUNT,
  ANY_ACCOUNT_OR_GUEST,
  ANY_ACTIVE_USER,
  ANY_OFFICE,
  ANY_OWNER,
  ANY_PARTY,
  ANY_PROVIDER,
  OWNER,
  PROVIDER,
  defineCase,
} from './endpoint-case';
import { PRIVATE_VALUES, type Caller, type Scenario } from './scenario';

const email = 'someone@example.com';
const phone = '512-555-0143';
const password = SAMPLE_PASSWORD;
const address = AUSTIN_ADDRESS;
const branch = { name: 'Oak Branch', address };

function buildCounterpartFields({ officeId, providerId }: Scenario, caller: Caller) {
  return { counterpartId: ANY_OFFICE.includes(caller) ? providerId : officeId, body: 'Rude' };
}

export const ACCOUNT_CASES = [
  defineCase(settingsApi.getPublicSettings, ALL_CALLERS),
  defineCase(authApi.signUp, ALL_CALLERS, () => ({ kind: 'provider', email, password })),
  defineCase(authApi.verifySignUp, ALL_CALLERS, ({ challenges }) => challenges.signUp),
  defineCase(authApi.resendCode, ALL_CALLERS, ({ challenges }) => challenges.signUp),
  defineCase(authApi.signIn, ALL_CALLERS, () => ({
    email: PRIVATE_VALUES.providerEmail,
    password,
    staySignedIn: true,
  })),
  defineCase(authApi.requestPasswordReset, ALL_CALLERS, () => ({ email })),
  defineCase(authApi.resetPassword, ALL_CALLERS, ({ challenges }) => ({ ...challenges.reset, password })),
  defineCase(authApi.signOut, ANY_ACCOUNT),
  defineCase(authApi.getCurrentUser, ANY_ACCOUNT),

  defineCase(accountsApi.startPhoneVerification, ANY_PARTY, () => ({ phone, password })),
  defineCase(accountsApi.verifyPhone, PROVIDER, ({ challenges }) => challenges.phone),
  defineCase(accountsApi.removePhone, ANY_PARTY),
  defineCase(accountsApi.previewAccountDeletion, ANY_ACCOUNT),
  defineCase(accountsApi.deleteAccount, ANY_ACCOUNT, () => ({ password })),

  defineCase(providersApi.createProfile, [], () => ({ role: 'hygienist', fullName: 'Ana Sample', address }), {
    conflictCallers: ANY_PROVIDER,
  }),
  defineCase(providersApi.getProfile, ANY_PROVIDER),
  defineCase(providersApi.setAddress, ANY_PROVIDER, () => ({ address })),
  defineCase(providersApi.setSearchLocation, ANY_PROVIDER, () => ({ zip: '78701' })),
  defineCase(providersApi.setCommute, ANY_PROVIDER, () => ({ commuteMiles: 30 })),
  defineCase(providersApi.setAvailability, ANY_PROVIDER, () => ({
    workWeekdays: [1],
    daysOff: ['2027-04-01'],
    minRateCents: 40_00,
    alertsOnEveryMatch: true,
  })),
  defineCase(providersApi.setExperience, ANY_PROVIDER, () => ({ software: [], skills: [], experienceYears: 3 })),

  defineCase(licensesApi.submitLicense, PROVIDER, ({ files }) => ({
    state: 'NM',
    licenseNumber: 'DH-1',
    expiresOn: '2030-01-31',
    uploadIds: [files.unattached],
  })),
  defineCase(licensesApi.addDocuments, PROVIDER, ({ files }) => ({
    kind: 'other',
    expiresOn: null,
    uploadIds: [files.unattached],
  })),
  defineCase(licensesApi.listCredentials, ANY_PROVIDER),
  defineCase(licensesApi.deleteDocument, PROVIDER),

  defineCase(officesApi.createOffice, [], () => ({ ...branch, officeName: 'Oak Dental' }), {
    conflictCallers: ANY_OWNER,
  }),
  defineCase(officesApi.getOffice, ANY_OFFICE),
  defineCase(officesApi.lookUpZip, ANY_ACTIVE_USER, () => ({ zip: '78701' })),
  defineCase(officesApi.renameOffice, ANY_OWNER, () => ({ name: 'Lakeside Dental' })),
  defineCase(officesApi.addBranch, ANY_OWNER, () => branch),
  defineCase(officesApi.editBranch, OWNER, () => branch),
  defineCase(officesApi.previewBranchDeletion, OWNER),
  defineCase(officesApi.deleteBranch, OWNER),

  defineCase(delegatesApi.listDelegates, ANY_OWNER),
  defineCase(delegatesApi.inviteDelegate, ANY_OWNER, () => ({ email })),
  defineCase(delegatesApi.revokeInvite, OWNER),
  defineCase(delegatesApi.getInvite, ALL_CALLERS),
  defineCase(delegatesApi.acceptInvite, ALL_CALLERS, () => ({ password })),
  defineCase(delegatesApi.removeDelegate, OWNER),

  defineCase(notificationsApi.listNotifications, ANY_ACTIVE_USER),
  defineCase(notificationsApi.countUnread, ANY_ACTIVE_USER),
  defineCase(notificationsApi.markNotificationsRead, ANY_ACTIVE_USER),
  defineCase(notificationsApi.registerPushToken, ANY_ACTIVE_USER, () => ({ pushToken: 'ExpoPushToken[device]' })),

  defineCase(moderationApi.blockCounterpart, ANY_PARTY, buildCounterpartFields),
  defineCase(moderationApi.unblockCounterpart, ANY_PARTY, buildCounterpartFields),
  defineCase(moderationApi.reportCounterpart, ANY_PARTY, buildCounterpartFields),
  defineCase(moderationApi.listBlocks, ANY_PARTY),

  defineCase(uploadsApi.uploadFile, ANY_ACCOUNT_OR_GUEST, () => ({ fileName: 'photo.png' })),
  defineCase(uploadsApi.downloadFile, ['provider', 'staff'], ({ files }) => ({ uploadId: files.license })),
  defineCase(supportApi.createTicket, ANY_ACCOUNT_OR_GUEST, () => ({
    subject: 'Help',
    body: 'Please',
    replyEmail: email,
  })),
  defineCase(supportApi.listTickets, ANY_ACCOUNT_OR_GUEST),
  defineCase(supportApi.getTicket, ['provider', 'staff']),
  defineCase(supportApi.replyToTicket, ['provider', 'staff'], () => ({ body: 'Thanks' })),
  defineCase(supportApi.claimGuestTickets, ANY_ACCOUNT, ({ tokens }) => ({ guestToken: tokens.guest })),

  defineCase(callsApi.getCallSchedule, ANY_ACTIVE_USER),
  defineCase(callsApi.bookCall, ANY_ACTIVE_USER, ({ freeCallSlot }) => ({ startsAt: freeCallSlot, phone })),
  defineCase(callsApi.cancelCall, ANY_ACTIVE_USER),
  defineCase(checkInsApi.getCheckInStatus, ANY_PARTY),
  defineCase(checkInsApi.claimCheckInPrompt, ANY_PARTY),
  defineCase(checkInsApi.submitCheckIn, ANY_PARTY, () => ({ type: 'idea', body: 'More shifts' })),
];
