import { Refusal } from '../platform';
import type { SmsSender } from '../senders';
import { onFirstUse } from './on-first-use';

type TwilioSettings = { accountSid: string; authToken: string; from: string; apiUrl?: string };

/** Not a number, unsubscribed, and a landline. */
const unreachableCodes = [21211, 21610, 21614];

export function twilioSms({ accountSid, authToken, from, apiUrl }: TwilioSettings): SmsSender {
  const connect = onFirstUse(async () => {
    const { default: twilio } = await import('twilio');
    // The customer is waiting, and the app gives up after 10 s.
    const client = twilio(accountSid, authToken, { timeout: 8000 });
    if (apiUrl) client.api.baseUrl = apiUrl;
    return { client, RestException: twilio.RestException };
  });
  const sender = from.startsWith('MG') ? { messagingServiceSid: from } : { from };

  return {
    async send({ phone, text }) {
      const { client, RestException } = await connect();
      try {
        await client.messages.create({ ...sender, to: `+52${phone}`, body: text });
      } catch (error) {
        if (error instanceof RestException && unreachableCodes.includes(error.code ?? 0))
          throw new Refusal('invalid_request', {
            message: 'phone: it cannot receive SMS',
            fields: { phone: 'phone_invalid' },
          });
        // The HTTP client's own error carries the request, with its credentials and the code.
        throw new Error(`Twilio did not take the message: ${error instanceof Error ? error.message : error}`);
      }
    },
  };
}
