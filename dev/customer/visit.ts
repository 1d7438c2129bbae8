import type { Paged } from '@rumfa/contract/core/paging';
import { foldForSearch } from '@rumfa/contract/core/words';
import type { Customer } from '@rumfa/contract/marketplace/customer';
import { type Listing, marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import type { Command } from 'commander';

import { REGULAR_CUSTOMER } from '../actors/customer';
import type { Call } from '../api-client';

/** What each file in `commands/` exports by default. */
export type CustomerCommands = (program: Command, marketplace: Call) => void;

export interface VisitOptions {
  branch?: string;
  as: string;
}

/** A command in which a customer visits a branch. */
export function visitCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .option(
      '--branch <words>',
      'words from the business and branch name (default: the newest business)',
    )
    .option('--as <name>', "the customer's name", REGULAR_CUSTOMER.name);
}

export async function readAllPages<Item>(
  readPage: (cursor?: string) => Promise<Paged<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function listBranches(marketplace: Call): Promise<Listing[]> {
  return readAllPages((cursor) =>
    marketplace(marketplaceEndpoints.listingList, { query: { cursor, limit: 100 } }),
  );
}

export function titleOf(branch: Listing): string {
  return `${branch.businessName}, ${branch.name}`;
}

export async function startVisit(
  marketplace: Call,
  options: VisitOptions,
): Promise<{ branch: Listing; customer: Customer }> {
  const words = foldForSearch(options.branch ?? '').split(' ');
  const matches = (await listBranches(marketplace)).filter((listing) =>
    words.every((word) => foldForSearch(titleOf(listing)).includes(word)),
  );
  const newestBusinessId = [...new Set(matches.map(({ businessId }) => businessId))].at(-1);
  const branch = matches.find(({ businessId }) => businessId === newestBusinessId);
  if (!branch)
    throw new Error('No branch has that name. List them with `npm run customer -- branches`.');
  const id = `customer-${foldForSearch(options.as).split(' ')[0]}`;
  return { branch, customer: { ...REGULAR_CUSTOMER, id, name: options.as } };
}
