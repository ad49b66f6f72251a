import { supportApi } from '@dental-shifts/domain/support/api';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { expect } from 'vitest';
import { uploadSampleImage } from '../../dev/fixtures/accounts';
import { SUPPORT_EMAIL } from '../../dev/stand-ins/start-stand-ins';
import { sharedServerTest as test } from '../support/api-test';
import { listBellItems } from '../support/bell-items';
import { createGuest, createUniqueEmail } from '../support/credentials';
import type { TestServer } from '../support/test-server';

const TICKET = { subject: 'No code arrived', body: 'I checked my spam too.' };

async function createGuestTicket(server: TestServer) {
  const guest = createGuest(server);
  const email = createUniqueEmail();
  const uploadId = await uploadSampleImage(guest);
  const { ticketId } = await guest.call(supportApi.createTicket, {
    ...TICKET,
    replyEmail: email,
    uploadIds: [uploadId],
  });
  return { guest, email, ticketId, uploadId };
}

async function findOpenTicket(server: TestServer, ticketId: string) {
  const { items } = await server.staff.call(supportApi.listAllTickets, {});
  return items.find(({ id }) => id === ticketId);
}

test('a user who is still signing up can open a ticket with five screenshots', async ({ server }) => {
  const account = await server.createAccount('officeOwner');
  const uploadIds = await Promise.all(Array.from({ length: 5 }, () => uploadSampleImage(account)));

  const { ticketId } = await account.call(supportApi.createTicket, { ...TICKET, uploadIds });

  expect(await account.call(supportApi.listTickets, {})).toMatchObject({ items: [{ id: ticketId, status: 'open' }] });
  expect(await server.staff.call(supportApi.getTicket, { ticketId })).toMatchObject({
    messages: [{ isFromStaff: false, body: TICKET.body, uploadIds }],
  });
});

test('a sixth screenshot is refused', async ({ office }) => {
  const uploadIds = await Promise.all(Array.from({ length: 6 }, () => uploadSampleImage(office)));

  await expect(office.call(supportApi.createTicket, { ...TICKET, uploadIds })).rejects.toThrow('at most 5 screenshots');
});

test('a PDF is refused as a screenshot', async ({ office }) => {
  const { id } = await office.call(
    uploadsApi.uploadFile,
    { fileName: 'a.pdf' },
    { content: Buffer.from('%PDF-1.4\n%%EOF') },
  );

  await expect(office.call(supportApi.createTicket, { ...TICKET, uploadIds: [id] })).rejects.toThrow(
    "“a.pdf” isn't an image.",
  );
});

test('staff are emailed about a new ticket and see its reply address', async ({ server }) => {
  const { ticketId, email } = await createGuestTicket(server);

  expect(await findOpenTicket(server, ticketId)).toMatchObject({ email });
  expect((await server.readMails(SUPPORT_EMAIL)).filter(({ text }) => text.includes(ticketId))).toHaveLength(1);
});

test('a ticket needs a reply until staff have written the last message', async ({ server, office }) => {
  const { ticketId } = await office.call(supportApi.createTicket, TICKET);
  expect(await findOpenTicket(server, ticketId)).toMatchObject({ needsReply: true });

  await server.staff.call(supportApi.replyToTicket, { ticketId, body: 'Try again now.' });

  expect(await findOpenTicket(server, ticketId)).toMatchObject({ needsReply: false });
});

test('a staff reply and its image can be read in the app', async ({ server, office }) => {
  const { ticketId } = await office.call(supportApi.createTicket, TICKET);
  const uploadId = await uploadSampleImage(server.staff);

  await server.staff.call(supportApi.replyToTicket, { ticketId, body: 'Tap here.', uploadIds: [uploadId] });

  const { messages } = await office.call(supportApi.getTicket, { ticketId });
  expect(messages[1]).toMatchObject({ isFromStaff: true, body: 'Tap here.', uploadIds: [uploadId] });
  expect(await office.send(uploadsApi.downloadFile, { uploadId })).toHaveProperty('status', 200);
});

test('a staff reply is announced in the bell and by email', async ({ server, office }) => {
  const { ticketId } = await office.call(supportApi.createTicket, TICKET);

  await server.staff.call(supportApi.replyToTicket, { ticketId, body: 'Try again now.' });

  expect(await listBellItems(office, 'ticketReplied')).toMatchObject([{ ticketId }]);
  expect(await server.readMails(office.email)).toMatchObject([{ subject: 'Support replied to your request' }]);
});

test('resolving a ticket emails its owner', async ({ server, office }) => {
  const { ticketId } = await office.call(supportApi.createTicket, TICKET);

  await server.staff.call(supportApi.resolveTicket, { ticketId });

  expect(await office.call(supportApi.getTicket, { ticketId })).toMatchObject({ status: 'resolved' });
  expect(await server.readMails(office.email)).toMatchObject([{ subject: 'Your support request was resolved' }]);
});

test('replying reopens a resolved ticket', async ({ server, office }) => {
  const { ticketId } = await office.call(supportApi.createTicket, TICKET);
  await server.staff.call(supportApi.resolveTicket, { ticketId });

  await office.call(supportApi.replyToTicket, { ticketId, body: 'It happened again.' });

  expect(await office.call(supportApi.getTicket, { ticketId })).toMatchObject({ status: 'open' });
});

test('a guest must give a reply address', async ({ server }) => {
  await expect(createGuest(server).call(supportApi.createTicket, TICKET)).rejects.toHaveProperty(
    'fieldErrors.replyEmail',
  );
});

test('a guest ticket is read only on the device that wrote it', async ({ server }) => {
  const { guest, ticketId } = await createGuestTicket(server);

  expect(await guest.send(supportApi.getTicket, { ticketId })).toHaveProperty('status', 200);
  expect(await createGuest(server).send(supportApi.getTicket, { ticketId })).toHaveProperty('status', 404);
});

test("the mail to a guest's unverified address quotes nothing that the guest wrote", async ({ server }) => {
  const { ticketId, email } = await createGuestTicket(server);

  await server.staff.call(supportApi.replyToTicket, { ticketId, body: 'Try again now.' });

  const [{ subject, text }] = await server.readMails(email);
  expect(text).toContain(`/support/${ticketId}`);
  expect(subject + text).not.toMatch(/No code arrived|spam/);
});

test('a guest ticket and its files move to the account that verifies its address on that device', async ({
  server,
}) => {
  const { guest, email, ticketId, uploadId } = await createGuestTicket(server);
  const account = await server.createAccount('provider', { email });

  const result = await account.call(supportApi.claimGuestTickets, { guestToken: guest.guestToken });

  expect(result).toEqual({ remainingTicketCount: 0 });
  expect(await account.send(supportApi.getTicket, { ticketId })).toHaveProperty('status', 200);
  expect(await account.send(uploadsApi.downloadFile, { uploadId })).toHaveProperty('status', 200);
  expect(await guest.send(supportApi.getTicket, { ticketId })).toHaveProperty('status', 404);
  expect(await guest.send(uploadsApi.downloadFile, { uploadId })).toHaveProperty('status', 404);
});

test('an account with another address claims nothing on that device', async ({ server, office }) => {
  const { guest } = await createGuestTicket(server);

  const result = await office.call(supportApi.claimGuestTickets, { guestToken: guest.guestToken });

  expect(result).toEqual({ remainingTicketCount: 1 });
});

test('an account with that address claims nothing on another device', async ({ server }) => {
  const { email } = await createGuestTicket(server);
  const account = await server.createAccount('provider', { email });

  await account.call(supportApi.claimGuestTickets, { guestToken: createGuest(server).guestToken });

  expect(await account.call(supportApi.listTickets, {})).toMatchObject({ items: [] });
});
