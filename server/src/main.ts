import { realPorts } from './adapters/real-ports';
import { compose } from './compose';
import { readSettings, SettingsFault } from './platform/settings';

try {
  const settings = readSettings(process.env);
  const server = await compose(settings, realPorts(settings));
  await server.jobs.start();
  await server.http.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
} catch (error) {
  console.error(error instanceof SettingsFault ? error.message : error);
  process.exit(1);
}
