import { realPorts } from './adapters/real-ports';
import { compose, type RumfaServer } from './compose';
import { readSettings, SettingsFault } from './platform/settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer({
  runtime: { log, settings },
  http,
  jobs,
  stop,
}: RumfaServer): Promise<void> {
  // graphile-worker does not await the query that ends a job, so a lost connection rejects
  // unhandled. The sweep releases that job's lock later.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'unhandled rejection'));
  await jobs.start();
  await http.listen({ host: settings.HOST, port: settings.PORT });

  const signal = await waitForStopSignal();
  log.info({ signal }, 'shutting down');
  setTimeout(() => {
    log.error(`shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await stop();
}

try {
  const settings = readSettings(process.env);
  await runServer(await compose(settings, realPorts(settings)));
  // A library's pending reconnect timer would otherwise keep the process alive.
  process.exit(0);
} catch (error) {
  console.error(error instanceof SettingsFault ? error.message : error);
  process.exit(1);
}
