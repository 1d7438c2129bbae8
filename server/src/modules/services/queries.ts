import { id, text } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { foldForSearch } from '@rumfa/contract/core/words';
import type { SelectQueryBuilder } from 'kysely';

import { contains, type Tables } from '../../platform/database';
import { paginate } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import type { ServiceRow } from './tables';

export interface ServiceKey {
  branchId: string;
  serviceId: string;
}

export function selectServices(
  { db }: Reader,
  branchId: string,
): SelectQueryBuilder<Tables, 'services', ServiceRow> {
  return db
    .selectFrom('services')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('deletedAt', 'is', null);
}

export function listServices(
  reader: Reader,
  branchId: string,
  query: PageQuery & { search?: string },
): Promise<Paged<ServiceRow>> {
  let services = selectServices(reader, branchId);
  if (query.search) services = services.where(contains('searchName', foldForSearch(query.search)));
  return paginate(services, query, { by: { searchName: text(400), id }, direction: 'asc' });
}

export function listRoomTypes(reader: Reader, branchId: string): Promise<ServiceRow[]> {
  return selectServices(reader, branchId)
    .where('pricingType', '=', 'per_night')
    .orderBy('priceKobo')
    .orderBy('searchName')
    .execute();
}

export function readService(
  reader: Reader,
  { branchId, serviceId }: ServiceKey,
): Promise<ServiceRow> {
  return selectServices(reader, branchId)
    .where('id', '=', serviceId)
    .executeTakeFirstOrThrow(() => notFound('service'));
}

/** For an existing booking, which outlives its service. */
export function readServiceIncludingDeleted(
  { db }: Reader,
  serviceId: string,
): Promise<ServiceRow> {
  return db
    .selectFrom('services')
    .selectAll()
    .where('id', '=', serviceId)
    .executeTakeFirstOrThrow();
}
