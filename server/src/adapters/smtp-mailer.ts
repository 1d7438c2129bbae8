import { createTransport } from 'nodemailer';

import type { Mailer } from '../ports/messaging';
import { faultOf } from '../ports/provider-fault';

const TIME_OUT_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    // Otherwise smtp:// sends the password in clear text to a server that offers no STARTTLS.
    requireTLS: new URL(url).password !== '',
    dnsTimeout: TIME_OUT_MS,
    connectionTimeout: TIME_OUT_MS,
    greetingTimeout: TIME_OUT_MS,
    socketTimeout: TIME_OUT_MS,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        throw faultOf('the mail server', error);
      }
    },
    close: () => transport.close(),
  };
}
