import { idTaken, notFound } from '@rumfa/contract/core/refusal';
import { foldForSearch } from '@rumfa/contract/core/words';
import { isNightly } from '@rumfa/contract/services/pricing';
import { type ServiceFields, serviceRefusal } from '@rumfa/contract/services/schemas';

import type { Tx } from '../../platform/runtime';
import { publishServiceUpdate } from './publish-update';
import { readService, selectServices, type ServiceKey } from './queries';
import { listResources, lockServiceCatalogue } from './resources';
import type { ServiceRow } from './tables';

async function deriveColumns(
  tx: Tx,
  branchId: string,
  service: ServiceFields,
): Promise<Pick<ServiceRow, 'searchName' | 'resourceIds'>> {
  const knownIds = (await listResources(tx, branchId)).map(({ id }) => id);
  if (service.resourceIds.some((resourceId) => !knownIds.includes(resourceId)))
    throw notFound('person or place');
  return {
    searchName: foldForSearch(service.name),
    resourceIds: isNightly(service) ? [] : [...new Set(service.resourceIds)],
  };
}

export async function createService(
  tx: Tx,
  branchId: string,
  service: ServiceFields & { id: string },
): Promise<ServiceRow> {
  await lockServiceCatalogue(tx, branchId);
  await tx.db
    .insertInto('services')
    .values({ ...service, ...(await deriveColumns(tx, branchId, service)), branchId })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  publishServiceUpdate(tx, branchId);
  return selectServices(tx, branchId).where('id', '=', service.id).executeTakeFirstOrThrow(idTaken);
}

export async function updateService(
  tx: Tx,
  key: ServiceKey,
  changes: Partial<ServiceFields>,
): Promise<ServiceRow> {
  await lockServiceCatalogue(tx, key.branchId);
  const current = await readService(tx, key);
  const updated = { ...current, ...changes };
  if (isNightly(updated) !== isNightly(current)) {
    throw serviceRefusal(
      'service_kind_locked',
      'Pricing cannot change to or from per night. Add a new service instead.',
    );
  }
  publishServiceUpdate(tx, key.branchId);
  return tx.db
    .updateTable('services')
    .set({ ...changes, ...(await deriveColumns(tx, key.branchId, updated)) })
    .where('id', '=', key.serviceId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteService(tx: Tx, { branchId, serviceId }: ServiceKey): Promise<void> {
  await tx.db
    .updateTable('services')
    .set({ deletedAt: tx.now })
    .where('branchId', '=', branchId)
    .where('id', '=', serviceId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('service'));
  publishServiceUpdate(tx, branchId);
}
