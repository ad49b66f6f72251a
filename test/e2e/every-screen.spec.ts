import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { pingsApi } from '@dental-shifts/domain/pings/api';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { supportApi } from '@dental-shifts/domain/support/api';
import { AUSTIN_ADDRESS, uploadSampleImage } from '../../dev/fixtures/accounts';
import { applyToShift, bookShift, getConversationId, postSeries, postShift } from '../../dev/fixtures/shifts';
import { NEXT_MONDAY, TODAY, TOMORROW, type TestServer } from '../support/test-server';
import { DESKTOP, test } from './support/e2e-test';
import { getButton } from './support/locators';
import { auditPage, auditScreens } from './support/page-audit';

const DEVICES = {
  'a small phone in the dark theme': { viewport: { width: 360, height: 780 }, colorScheme: 'dark' },
  'a desktop in the light theme': { ...DESKTOP, colorScheme: 'light' },
} as const;

/** Something on every screen, under long names. */
async function createMarket(server: TestServer) {
  const office = await server.createOffice({
    officeName: 'Greater Travis County Family and Cosmetic Dentistry',
    name: 'Northwest Hills Medical Plaza',
  });
  const provider = await server.createProvider({ fullName: "María de los Ángeles O'Tarrow-Quillfeather" });
  const pastShiftId = await postShift(office, TODAY);
  await bookShift(office, provider, pastShiftId);
  server.clock.setTime(`${TOMORROW}T06:00:00-06:00`);
  await server.runSweeps();

  const [shiftId, pingedShiftId] = await postSeries(office, [TOMORROW, NEXT_MONDAY], {
    recareMinutes: 60,
    rateCents: 112_50,
    notes: 'Use the side door.',
  });
  await applyToShift(provider, shiftId, { rateCents: 120_00 });
  await office.call(pingsApi.sendPings, { shiftId: pingedShiftId, providerIds: [provider.id] });
  const conversationId = await getConversationId(provider, shiftId);
  await office.call(messagingApi.sendMessage, { conversationId, body: 'Call 555 123 4567 when you park.' });
  await provider.call(messagingApi.sendMessage, { conversationId, body: 'On my way.' });
  await server.createProvider();
  const { seriesId } = await office.call(shiftsApi.getOfficeShift, { shiftId });
  return { office, provider, shiftId, pastShiftId, seriesId, conversationId };
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test.describe(`on ${deviceName}, no axe violation, console error or sideways scroll`, () => {
    test.slow();

    test('signed out', async ({ server, openApp }) => {
      const office = await server.createOffice();
      await office.call(delegatesApi.inviteDelegate, { email: 'invited@example.com' });
      const [invite] = await server.readMails('invited@example.com');

      await auditScreens(await openApp(null, '/', device), {
        [device.viewport === DESKTOP.viewport ? 'Welcome' : 'Dental Shifts']: '/',
        'Sign in': '/sign-in',
        'Create your account': '/sign-up/office',
        'Reset password': '/reset-password',
        'Your invite': /\/invite\/\S+/.exec(invite.text)![0],
        'New request': '/support/new',
      });
    });

    test('during sign-up and suspension', async ({ server, openApp }) => {
      const suspended = await server.createProvider();
      await server.staff.call(accountsApi.suspendUser, { userId: suspended.id });

      await auditScreens(await openApp(await server.createAccount('officeOwner'), '/', device), {
        'Your practice': '/',
      });
      await auditScreens(await openApp(suspended, '/', device), { 'Your account': '/' });

      const provider = await server.createAccount('provider');
      const page = await openApp(provider, '/', device);
      await auditScreens(page, { 'About you': '/' });
      await provider.call(providersApi.createProfile, {
        role: 'assistant',
        fullName: 'Andre Sample',
        address: AUSTIN_ADDRESS,
      });
      await auditScreens(page, { 'Your license': '/' });
    });

    test('as a professional', async ({ server, openApp }) => {
      const { provider, shiftId, seriesId, conversationId } = await createMarket(server);
      const { ticketId } = await provider.call(supportApi.createTicket, {
        subject: 'A question',
        body: 'See the picture.',
        uploadIds: [await uploadSampleImage(provider)],
      });
      const page = await openApp(provider, '/', device);

      await auditScreens(page, {
        Marketplace: '/marketplace',
        'Choose your dates': `/series/${seriesId}`,
        'My Schedule': '/schedule',
        Messages: '/messages',
        'Greater Travis': `/messages/${conversationId}`,
        Notifications: '/notifications',
        Profile: '/profile',
        'Licenses and documents': '/profile/licenses',
        'Add a license': '/profile/licenses/submit',
        'Home address': '/profile/address',
        'Availability and alerts': '/profile/availability',
        'Experience and skills': '/profile/experience',
        'Reliability history': '/profile/reliability',
        Support: '/support',
        'Support request': `/support/${ticketId}`,
        'Onboarding call': '/onboarding-call',
        'Mobile number': '/mobile-number',
        Blocked: '/blocked',
        'Delete account': '/delete-account',
        'Hygienist shift': `/shifts/${shiftId}`,
      });
      await getButton(page, 'Counter').press('Enter');
      await auditPage(page, 'Counter sheet');
    });

    test('as an office', async ({ server, openApp }) => {
      const { office, provider, shiftId, pastShiftId, seriesId } = await createMarket(server);

      await auditScreens(await openApp(office, '/', device), {
        'Good morning': '/dashboard',
        'Post a shift': '/post',
        'Hygienist applicants': `/shifts/${shiftId}`,
        'Hygienist shift': `/shifts/${pastShiftId}`,
        'Edit shift': `/shifts/${shiftId}/edit`,
        'Who can work this shift': `/shifts/${shiftId}/suggestions`,
        'Hygienist series': `/series/${seriesId}`,
        Browse: '/browse',
        Professional: `/browse/${office.branchId}/${provider.id}`,
        Pings: '/pings',
        Settings: '/settings',
        'Edit branch': `/settings/branch/${office.branchId}`,
        Delegates: '/settings/delegates',
      });
    });
  });
}
