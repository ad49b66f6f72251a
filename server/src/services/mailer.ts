import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves to 'rejected' for a permanent failure, and throws for one that a retry may fix. */
  sendMail: (mail: Mail) => Promise<'sent' | 'rejected'>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const transport = createTransport({
    host: hostname,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    // Otherwise nodemailer sends the password in clear to a server that offers no STARTTLS.
    requireTLS: username !== '',
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ from, ...mail });
        return 'sent';
      } catch (error) {
        const { code, responseCode = 0 } = error as { code?: string; responseCode?: number };
        const isAboutThisMail = code === 'EENVELOPE' || code === 'EMESSAGE';
        if (isAboutThisMail && responseCode >= 500) return 'rejected';
        // The original error quotes the recipient's address, which must reach neither the log nor the job queue.
        throw new Error(`SMTP delivery failed: code=${code ?? 'none'} responseCode=${responseCode}`);
      }
    },
  };
}
