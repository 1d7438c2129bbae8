import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { DatabaseUnreachable, dropDatabase, ensureDatabase } from './databases';
import { getLanApiUrl } from './lan-address';
import { DEV_PORTS } from './local-settings';
import { startPreviewServer } from './preview-server';
import { addSampleData } from './sample/add-sample-data';
import { SAMPLE_LOGINS } from './sample/logins';
import { readSavedState, restoreState, saveState } from './saved-state';
import { serveControls } from './simulate/serve-controls';
import { type Stack, startStack } from './stack';
import { startRiding } from './stand-ins/courier/start-riding';
import { startPhoneNetwork } from './stand-ins/phone-network';

const DATABASE = `rumfa_dev_${DEV_PORTS.api}`;
const MEDIA_DIR = fileURLToPath(new URL(`../.data/${DATABASE}`, import.meta.url));
const SAVE_EVERY_MS = 2000;

const { values: flags } = parseArgs({
  options: { reset: { type: 'boolean' }, lan: { type: 'boolean' } },
});

async function startWithSampleData(): Promise<Stack> {
  // A run that was stopped while adding sample data has saved nothing, and starts over.
  const saved = await readSavedState(await ensureDatabase(DATABASE));
  const resuming = saved && !flags.reset;
  if (!resuming)
    await Promise.all([dropDatabase(DATABASE), rm(MEDIA_DIR, { recursive: true, force: true })]);
  const stack = await startStack({
    port: DEV_PORTS.api,
    paystackPort: DEV_PORTS.paystack,
    environment: {
      DATABASE_URL: await ensureDatabase(DATABASE),
      MEDIA_DIR,
      ...(flags.lan && { HOST: '0.0.0.0', PUBLIC_URL: getLanApiUrl() }),
    },
  });
  if (resuming) restoreState(stack, saved);
  else {
    console.log('Adding sample businesses with two months of trade. This happens once.');
    await addSampleData(stack);
  }
  await saveState(stack);
  return stack;
}

function welcome(previewUrl: string, apiUrl: string): string {
  const people = Object.values(SAMPLE_LOGINS).map(
    ({ phone, name, about }) => `  ${phone}  ${name} ${about}`,
  );
  return `
Rumfa is running. Open ${previewUrl}

Sign up with any number or e-mail address, or sign in as one of these. Codes appear here.
${people.join('\n')}

  npm run customer -- order    place a paid order (--help lists the rest)
  npm run simulate -- --help   move the clock and steer the stand-ins
  ${apiUrl}/openapi.json

Ctrl-C stops everything.
`;
}

console.log('Starting Rumfa. The first start takes about two minutes.');
const preview = await startPreviewServer();
const stack = await startWithSampleData().catch((error: unknown) => {
  console.error(error instanceof DatabaseUnreachable ? error.message : error);
  process.exit(1);
});
stack.inbox.on('message', ({ channel, to, text }) => console.log(`[${channel} to ${to}] ${text}`));
await stack.server.jobs.start();
const stopRiding = startRiding(Object.values(stack.couriers));
const saving = setInterval(() => void saveState(stack).catch(console.error), SAVE_EVERY_MS);

const app = { url: preview.url };
const network = await startPhoneNetwork({ apiUrl: stack.url, app, port: DEV_PORTS.preview });
const controls = await serveControls(stack, network, DEV_PORTS.controls);
await preview.bundled;
console.log(welcome(network.url, stack.url));
if (flags.lan) console.log(`Phones on this network reach the API at ${getLanApiUrl()}.`);

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), preview.exited]);
clearInterval(saving);
stopRiding();
preview.stopServer();
await saveState(stack);
await Promise.all([network.stop(), controls.close(), stack.stop()]);
