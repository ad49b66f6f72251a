import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@dental-shifts/server/services/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface SmtpStandIn {
  url: string;
  mails: Mail[];
  /** While set, every recipient is refused with this SMTP status, such as 451 or 550. */
  failureCode: number | null;
  stop: () => Promise<void>;
}

export async function startSmtpStandIn(onMail: (mail: Mail) => void): Promise<SmtpStandIn> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, callback) {
      const responseCode = standIn.failureCode;
      callback(responseCode ? Object.assign(new Error('Recipient refused'), { responseCode }) : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = { to: address, subject, text };
          standIn.mails.push(mail);
          onMail(mail);
        }
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-session resets its connection, which is no fault of the stand-in.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const standIn: SmtpStandIn = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails: [],
    failureCode: null,
    stop: () => new Promise((resolve) => server.close(() => resolve())),
  };
  return standIn;
}
