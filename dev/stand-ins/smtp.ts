import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Inbox } from './inbox';
import { listenLocally } from './listen';

export async function startSmtp(inbox: Inbox): Promise<{ url: string; stop(): Promise<void> }> {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo)
          inbox.receive({ channel: 'mail', to: address, text: text.trim() });
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`SMTP stand-in: ${error.message}`));
  const port = await listenLocally(smtp.server);
  return { url: `smtp://127.0.0.1:${port}`, stop: () => new Promise((done) => smtp.close(done)) };
}
