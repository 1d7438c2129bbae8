import type { Command } from 'commander';

import type { Call } from '../../api-client';
import { listBranches, titleOf } from '../visit';

export default function addBranchCommands(program: Command, marketplace: Call): void {
  program
    .command('branches')
    .description('list the branches on the marketplace')
    .action(async () => {
      for (const branch of await listBranches(marketplace)) {
        console.log(
          `${titleOf(branch)} (${branch.takingOrders ? 'taking orders' : 'not taking orders'})`,
        );
      }
    });
}
