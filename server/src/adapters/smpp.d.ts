// The package ships no types; these cover the calls that Rumfa makes.
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Server } from 'node:net';

  export interface Pdu {
    command_status: number;
    system_id?: string;
    password?: string;
    destination_addr?: string;
    short_message?: { message: string };
    message_payload?: { message: string };
    response(fields?: object): Pdu;
  }

  type Request = (fields: object, answered?: (response: Pdu) => void) => boolean;

  export interface Session extends EventEmitter {
    bind_transmitter: Request;
    submit_sm: Request;
    enquire_link: Request;
    send(pdu: Pdu): boolean;
    close(): void;
    destroy(): void;
  }

  const smpp: {
    connect(options: { url: string; servername?: string; rejectUnauthorized?: boolean }): Session;
    createServer(onSession: (session: Session) => void): Server & { sessions: Session[] };
    encodings: { ASCII: { match(text: string): boolean; encode(text: string): Buffer } };
    ESME_RBINDFAIL: number;
  };
  export default smpp;
}
