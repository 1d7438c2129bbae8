/** One tag for each kind of resource. A socket event named `<tag>:…` invalidates that tag. */
export const CACHE_TAGS = [
  'account',
  'ad',
  'booking',
  'branch',
  'chat',
  'delivery',
  'notification',
  'order',
  'payment',
  'payout',
  'product',
  'reel',
  'refund',
  'review',
  'service',
  'staff',
  'wallet',
] as const;
export type CacheTag = (typeof CACHE_TAGS)[number];

interface ScopedTag {
  type: CacheTag;
  id?: string;
}

/** The tag id of a query that spans branches, such as the wallet. */
const ALL_BRANCHES = 'all';

/** These events carry their whole update and arrive too often to trigger a refetch. */
const SELF_CONTAINED_EVENTS = ['delivery:location'];

function readBranchId(value: unknown): string | undefined {
  return (value as { branchId?: string | null }).branchId ?? undefined;
}

export function getProvidedTags(tags: CacheTag[], input: unknown): ScopedTag[] {
  return tags.map((type) => ({ type, id: readBranchId(input) ?? ALL_BRANCHES }));
}

export function getTagsInvalidatedByEvent(eventName: string, payload: unknown): ScopedTag[] {
  const type = CACHE_TAGS.find((tag) => eventName.startsWith(`${tag}:`));
  if (!type || SELF_CONTAINED_EVENTS.includes(eventName)) return [];
  const branchId = readBranchId(payload);
  return branchId
    ? [
        { type, id: branchId },
        { type, id: ALL_BRANCHES },
      ]
    : [{ type }];
}
