import type { AdTarget, CampaignDay } from '@rumfa/contract/ads/schemas';
import { id, instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import type { SelectQueryBuilder } from 'kysely';

import type { Tables } from '../../platform/database';
import { mapPage, type PageOrder, paginate } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import type { CampaignRow } from './tables';
import { loadAdContent } from './targets';

type CampaignWithTarget = CampaignRow & { target: AdTarget };

const NEWEST_FIRST: PageOrder = { by: { createdAt: instant, id }, direction: 'desc' };

export function selectBranchCampaigns(
  { db }: Reader,
  branchId: string,
): SelectQueryBuilder<Tables, 'adCampaigns', CampaignRow> {
  return db.selectFrom('adCampaigns').selectAll().where('branchId', '=', branchId);
}

export async function listCampaigns(
  reader: Reader,
  branchId: string,
  query: PageQuery,
): Promise<Paged<CampaignWithTarget>> {
  const page = await paginate(selectBranchCampaigns(reader, branchId), query, NEWEST_FIRST);
  const getContent = await loadAdContent(reader, page.items);
  return mapPage(page, (campaign) => ({ ...campaign, target: getContent(campaign).target }));
}

export async function readCampaign(
  reader: Reader,
  { branchId, campaignId }: { branchId: string; campaignId: string },
): Promise<CampaignWithTarget & { days: CampaignDay[] }> {
  const campaign = await selectBranchCampaigns(reader, branchId)
    .where('id', '=', campaignId)
    .executeTakeFirstOrThrow(() => notFound('ad'));
  const getContent = await loadAdContent(reader, [campaign]);
  const days = await reader.db
    .selectFrom('adDays')
    .select(['date', 'spendKobo', 'impressions'])
    .where('campaignId', '=', campaignId)
    .orderBy('date')
    .execute();
  return { ...campaign, target: getContent(campaign).target, days };
}

/** Counts the campaigns that can still charge or refund money. */
export async function countUnsettledCampaigns(
  { db }: Reader,
  { businessId, branchId }: { businessId: string; branchId: string },
): Promise<number> {
  const { campaignCount } = await db
    .selectFrom('adCampaigns')
    .select((eb) => eb.fn.countAll<number>().as('campaignCount'))
    .where('businessId', '=', businessId)
    .where('branchId', '=', branchId)
    .where('billAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return campaignCount;
}
