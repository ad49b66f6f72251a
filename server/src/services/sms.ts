import type { Config } from '../config';

const SMS_TIMEOUT_MS = 10_000;

export interface TextMessage {
  /** E.164. */
  to: string;
  body: string;
}

export interface Sms {
  /** Throws only when resending is safe. 'unknown' means that the message may or may not have been sent. */
  sendText: (message: TextMessage) => Promise<'sent' | 'rejected' | 'unknown'>;
}

type TwilioConfig = Pick<Config, 'TWILIO_URL' | 'TWILIO_ACCOUNT_SID' | 'TWILIO_AUTH_TOKEN' | 'TWILIO_FROM'>;

export function createTwilioSms(config: TwilioConfig): Sms | null {
  const {
    TWILIO_URL: baseUrl,
    TWILIO_ACCOUNT_SID: accountSid,
    TWILIO_AUTH_TOKEN: authToken,
    TWILIO_FROM: from,
  } = config;
  if (!accountSid || !authToken || !from) return null;

  return {
    async sendText({ to, body }) {
      const response = await fetch(`${baseUrl}/2010-04-01/Accounts/${accountSid}/Messages.json`, {
        method: 'POST',
        headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
        body: new URLSearchParams({ To: to, From: from, Body: body }),
        signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
      }).catch(() => null);

      // Twilio has no idempotency key, so resending after a timeout or a 5xx could deliver twice.
      if (!response || response.status >= 500) return 'unknown';
      if (response.status === 429) throw new Error('Twilio responded with status=429');
      return response.ok ? 'sent' : 'rejected';
    },
  };
}
