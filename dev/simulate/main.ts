import { DEV_PORTS, localUrl } from '../local-settings';
import { runCommand } from '../run-command';

await runCommand(async () => {
  const response = await fetch(localUrl(DEV_PORTS.controls), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(process.argv.slice(2)),
  });
  const said = await response.text();
  if (!response.ok) throw new Error(said);
  console.log(said);
});
