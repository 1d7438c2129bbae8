import { idTaken, notFound } from '@rumfa/contract/core/refusal';
import {
  MAX_RESOURCE_COUNT,
  type Resource,
  serviceRefusal,
} from '@rumfa/contract/services/schemas';
import { sql, type Updateable } from 'kysely';

import type { Tables } from '../../platform/database';
import { lockRequestId } from '../../platform/locks';
import type { Reader, Tx } from '../../platform/runtime';
import { publishServiceUpdate } from './publish-update';

interface ResourceKey {
  branchId: string;
  resourceId: string;
}

/** Serializes edits within a branch, so that no service keeps the id of a deleted resource. */
export function lockServiceCatalogue(tx: Tx, branchId: string): Promise<void> {
  return lockRequestId(tx, `services:${branchId}`);
}

export function listResources({ db }: Reader, branchId: string): Promise<Resource[]> {
  return db
    .selectFrom('resources')
    .select(['id', 'name'])
    .where('branchId', '=', branchId)
    .where('deletedAt', 'is', null)
    .orderBy('name')
    .execute();
}

export async function readResource(
  reader: Reader,
  { branchId, resourceId }: ResourceKey,
): Promise<Resource> {
  const resource = (await listResources(reader, branchId)).find(({ id }) => id === resourceId);
  if (!resource) throw notFound('person or place');
  return resource;
}

export async function createResource(
  tx: Tx,
  branchId: string,
  resource: Resource,
): Promise<Resource> {
  await lockServiceCatalogue(tx, branchId);
  const resources = await listResources(tx, branchId);
  const existing = resources.find(({ id }) => id === resource.id);
  if (existing) return existing;
  if (resources.length >= MAX_RESOURCE_COUNT) {
    throw serviceRefusal(
      'too_many_resources',
      `A branch can have at most ${MAX_RESOURCE_COUNT} people and places.`,
    );
  }
  publishServiceUpdate(tx, branchId);
  return tx.db
    .insertInto('resources')
    .values({ ...resource, branchId })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow(idTaken);
}

export function updateResource(
  tx: Tx,
  { branchId, resourceId }: ResourceKey,
  changes: Updateable<Tables['resources']>,
): Promise<Resource> {
  publishServiceUpdate(tx, branchId);
  return tx.db
    .updateTable('resources')
    .set(changes)
    .where('branchId', '=', branchId)
    .where('id', '=', resourceId)
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow(() => notFound('person or place'));
}

export async function deleteResource(tx: Tx, key: ResourceKey): Promise<void> {
  await lockServiceCatalogue(tx, key.branchId);
  await updateResource(tx, key, { deletedAt: tx.now });
  await tx.db
    .updateTable('services')
    .set({ resourceIds: sql`array_remove(resource_ids, ${key.resourceId})` })
    .where('branchId', '=', key.branchId)
    .where('deletedAt', 'is', null)
    .execute();
}

/** A resource is often a named person, so its name is personal data. */
export async function eraseResourceNames(tx: Tx, businessId: string): Promise<void> {
  const branchIds = tx.db.selectFrom('branches').select('id').where('businessId', '=', businessId);
  await tx.db
    .updateTable('resources')
    .set({ name: '' })
    .where('branchId', 'in', branchIds)
    .execute();
}
