import { formatCount } from '@rumfa/contract/core/format-count';

export function formatViews(viewCount: number): string {
  return `${formatCount(viewCount)} ${viewCount === 1 ? 'view' : 'views'}`;
}
