import { EventEmitter } from 'node:events';

export interface SentMessage {
  channel: 'mail' | 'sms';
  to: string;
  text: string;
}

/** Everything that the mail and SMS stand-ins were given. */
export class Inbox extends EventEmitter<{ message: [SentMessage] }> {
  readonly messages: SentMessage[] = [];

  receive(message: SentMessage): void {
    this.messages.push(message);
    this.emit('message', message);
  }

  sentTo(address: string): SentMessage[] {
    return this.messages.filter((message) => message.to === address);
  }

  latestCode(address: string): string {
    const code = this.sentTo(address)
      .findLast(({ text }) => /^\d{6} /.test(text))
      ?.text.slice(0, 6);
    if (!code) throw new Error(`No code has been sent to ${address}`);
    return code;
  }
}
