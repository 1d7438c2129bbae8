import { isMediaUrl } from '@rumfa/contract/media/schemas';

import type { Backend } from '@/lib/ports/backend';

/** Makes a server-relative media URL absolute. A local file URI is returned unchanged. */
export function resolveMediaUri({ baseUrl }: Backend, uri: string): string {
  return isMediaUrl(uri) ? baseUrl + uri : uri;
}
