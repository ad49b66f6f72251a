import type { TextMessage } from '@dental-shifts/server/services/sms';
import type { FastifyInstance } from 'fastify';

export const TWILIO_SETTINGS = {
  TWILIO_ACCOUNT_SID: 'ACstandin',
  TWILIO_AUTH_TOKEN: 'stand-in',
  TWILIO_FROM: '+15125550100',
};

export interface TwilioStandIn {
  texts: TextMessage[];
  /** While set, every message is refused with this HTTP status and Twilio error code. */
  failure: { status: number; code: number } | null;
}

export function addTwilioStandIn(http: FastifyInstance, onText: (text: TextMessage) => void): TwilioStandIn {
  const standIn: TwilioStandIn = { texts: [], failure: null };
  const { TWILIO_ACCOUNT_SID: accountSid, TWILIO_AUTH_TOKEN: authToken } = TWILIO_SETTINGS;

  http.post<{ Body: { To: string; Body: string } }>(
    `/2010-04-01/Accounts/${accountSid}/Messages.json`,
    ({ headers, body }, reply) => {
      if (headers.authorization !== `Basic ${btoa(`${accountSid}:${authToken}`)}`)
        return reply.code(401).send({ code: 20003 });
      if (standIn.failure) return reply.code(standIn.failure.status).send(standIn.failure);

      const text = { to: body.To, body: body.Body };
      standIn.texts.push(text);
      onText(text);
      return reply.code(201).send({ status: 'queued' });
    },
  );
  return standIn;
}
