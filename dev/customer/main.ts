import { Command } from 'commander';

import { marketplaceOf } from '../actors/customer';
import { loadFolder } from '../load-folder';
import { DEV_PORTS, localUrl } from '../local-settings';
import { runCommand } from '../run-command';
import type { CustomerCommands } from './visit';

const program = new Command('npm run customer --').description(
  'Act as a customer of the marketplace',
);
const marketplace = marketplaceOf({ url: localUrl(DEV_PORTS.api) });
for (const add of await loadFolder<CustomerCommands>(new URL('commands/', import.meta.url)))
  add(program, marketplace);
await runCommand(() => program.parseAsync());
