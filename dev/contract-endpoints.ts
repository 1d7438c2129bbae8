import { readdir } from 'node:fs/promises';

import type { Endpoint } from '@rumfa/contract/core/endpoint';

const CONTRACT_DIRECTORY = new URL('../contract/src/', import.meta.url);

/** Every endpoint in the `…Endpoints` exports of the contract's `*endpoints.ts` files. */
export async function loadContractEndpoints(): Promise<Endpoint[]> {
  const paths = await readdir(CONTRACT_DIRECTORY, { recursive: true });
  const modules: Record<string, Record<string, Endpoint>>[] = await Promise.all(
    paths
      .filter((path) => path.endsWith('endpoints.ts'))
      .sort()
      .map((path) => import(new URL(path, CONTRACT_DIRECTORY).href)),
  );
  return modules
    .flatMap((module) => Object.entries(module))
    .filter(([exportName]) => exportName.endsWith('Endpoints'))
    .flatMap(([, group]) => Object.values(group));
}
