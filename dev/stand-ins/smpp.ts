import smpp, { type Pdu } from 'smpp';

import type { Inbox } from './inbox';
import { listenLocally } from './listen';

const LOGIN = { systemId: 'rumfa', password: 'local' };

export interface SmppStandIn {
  url: string;
  dropLinks(): void;
  stop(): Promise<unknown>;
}

export async function startSmpp(inbox: Inbox): Promise<SmppStandIn> {
  const gateway = smpp.createServer((session) => {
    session.on('error', () => session.destroy());
    session.on('enquire_link', (pdu: Pdu) => session.send(pdu.response()));
    session.on('bind_transmitter', (pdu: Pdu) => {
      const known = pdu.system_id === LOGIN.systemId && pdu.password === LOGIN.password;
      session.send(pdu.response(known ? {} : { command_status: smpp.ESME_RBINDFAIL }));
    });
    session.on('submit_sm', (pdu: Pdu) => {
      const text = (pdu.message_payload ?? pdu.short_message)?.message ?? '';
      inbox.receive({ channel: 'sms', to: `+${pdu.destination_addr}`, text });
      session.send(pdu.response({ message_id: String(inbox.messages.length) }));
    });
  });
  const port = await listenLocally(gateway);
  const dropLinks = (): void => gateway.sessions.forEach((session) => session.destroy());
  return {
    url: `smpp://${LOGIN.systemId}:${LOGIN.password}@127.0.0.1:${port}`,
    dropLinks,
    stop() {
      dropLinks();
      return new Promise((done) => gateway.close(done));
    },
  };
}
