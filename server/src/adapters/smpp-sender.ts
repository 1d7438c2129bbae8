import { isIP } from 'node:net';

import smpp, { type Pdu, type Session } from 'smpp';

import type { SmsSender } from '../ports/messaging';
import { faultOf } from '../ports/provider-fault';
import { encodeGsmText } from './gsm-text';

const TIME_OUT_MS = 6000;
const KEEP_ALIVE_MS = 30_000;
const SMPP_3_4 = 0x34;
const MAX_SHORT_MESSAGE_SEPTETS = 160;
const NAMED_SENDER = { source_addr_ton: 5, source_addr_npi: 0 };
const INTERNATIONAL_RECIPIENT = { dest_addr_ton: 1, dest_addr_npi: 1 };

type Command = 'bind_transmitter' | 'submit_sm' | 'enquire_link';

/** The package neither times out nor calls back when the link drops, so this adds both. */
function ask(session: Session, command: Command, fields: object): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => session.destroy(), TIME_OUT_MS);
    const dropped = (): void => settle(new Error(`no answer to ${command}`));
    function settle(error?: Error): void {
      clearTimeout(timer);
      session.off('close', dropped);
      if (error) reject(error);
      else resolve();
    }
    session.on('close', dropped);
    const sent = session[command](fields, ({ command_status: status }) =>
      settle(status === 0 ? undefined : new Error(`${command} was refused with status ${status}`)),
    );
    if (!sent) dropped();
  });
}

export function createSmppSender(url: string, sender: string): SmsSender {
  const { protocol, host, hostname, username, password } = new URL(url);
  let link: { session: Session; bound: Promise<void> } | undefined;

  function connect(): NonNullable<typeof link> {
    const session = smpp.connect({
      url: `${protocol}//${host}`,
      // tls.connect sends no server name unless it is given one.
      servername: isIP(hostname) ? undefined : hostname,
      rejectUnauthorized: true,
    });
    const drop = (): void => session.destroy();
    const keepAlive = setInterval(
      () => ask(session, 'enquire_link', {}).catch(drop),
      KEEP_ALIVE_MS,
    );
    session.setMaxListeners(0);
    session.on('error', drop);
    session.on('unbind', (pdu: Pdu) => {
      session.send(pdu.response());
      session.close();
    });
    session.on('enquire_link', (pdu: Pdu) => session.send(pdu.response()));
    session.on('close', () => {
      clearInterval(keepAlive);
      link = undefined;
    });
    const bound = ask(session, 'bind_transmitter', {
      system_id: decodeURIComponent(username),
      password: decodeURIComponent(password),
      interface_version: SMPP_3_4,
    });
    bound.catch(drop);
    return { session, bound };
  }

  return {
    async send({ to, text }) {
      const { session, bound } = (link ??= connect());
      const septets = encodeGsmText(text);
      try {
        await bound;
        await ask(session, 'submit_sm', {
          ...NAMED_SENDER,
          ...INTERNATIONAL_RECIPIENT,
          source_addr: sender,
          destination_addr: to.replace('+', ''),
          data_coding: 0,
          [septets.length > MAX_SHORT_MESSAGE_SEPTETS ? 'message_payload' : 'short_message']:
            septets,
        });
      } catch (error) {
        throw faultOf('the SMS gateway', error);
      }
    },
    close: () => link?.session.destroy(),
  };
}
