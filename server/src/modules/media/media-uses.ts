import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { mediaRefusal } from '@rumfa/contract/media/schemas';
import { sql } from 'kysely';

import type { Tx } from '../../platform/runtime';

import { PRIVATE_URL_PREFIX } from './media-files';
import type { MediaRecordType } from './tables';

/** `userId` is null for the marketplace API. */
interface MediaUser {
  businessId: string;
  userId: string | null;
}

/**
 * A business shares its public files. Only the uploader can use a private one, because a use yields
 * a new signed URL, which would let a member read a photo of another branch.
 */
async function claimMedia(
  tx: Tx,
  { businessId, userId }: MediaUser,
  urls: string[],
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('media')
    .set({ businessId })
    .where('url', '=', sql<string>`any(${urls})`)
    .where((eb) => eb('businessId', '=', businessId).or('businessId', 'is', null))
    .where((eb) =>
      eb.or([
        eb('userId', 'is not distinct from', userId),
        eb('businessId', '=', businessId).and(eb.not(eb('url', '^@', PRIVATE_URL_PREFIX))),
      ]),
    )
    .executeTakeFirst();
  if (numUpdatedRows < new Set(urls).size) {
    throw mediaRefusal(
      'media_not_found',
      'A photo or video is no longer available. Remove it and add it again.',
    );
  }
}

/** A file left unused is deleted a day later. */
async function releaseMedia(
  tx: Tx,
  recordType: MediaRecordType,
  recordIds: string[],
): Promise<void> {
  await sql`
    with released as (
      delete from media_uses where record_type = ${recordType} and record_id = any(${recordIds})
      returning url
    )
    update media set check_at = ${addMinutes(tx.now, DAY_MINUTES)}
    where url in (select url from released)`.execute(tx.db);
}

/** Sets which files each record uses. Refuses a URL that belongs to another user or business. */
export async function setMediaUses(
  tx: Tx,
  mediaUser: MediaUser,
  recordType: MediaRecordType,
  records: { id: string; urls: string[] }[],
): Promise<void> {
  const uses = records.flatMap(({ id, urls }) => urls.map((url) => ({ recordId: id, url })));
  const urls = uses.map(({ url }) => url);
  await releaseMedia(
    tx,
    recordType,
    records.map(({ id }) => id),
  );
  if (uses.length === 0) return;
  await claimMedia(tx, mediaUser, urls);
  await sql`
    insert into media_uses (record_type, record_id, url)
    select distinct ${recordType}::text, * from unnest(${uses.map(({ recordId }) => recordId)}::uuid[], ${urls}::text[])`.execute(
    tx.db,
  );
}

/** Ends every use of the business's files, and makes them due for deletion at once. */
export async function releaseBusinessMedia(tx: Tx, businessId: string): Promise<void> {
  await sql`
    with released as (
      update media set check_at = ${tx.now} where business_id = ${businessId}
      returning url
    )
    delete from media_uses where url in (select url from released)`.execute(tx.db);
}
