/**
 * The preview's file system: a picked file is held in Cache Storage, so it survives a reload.
 * Photos use data URLs instead, which an image element can display directly.
 */
const CACHE_NAME = 'picked-files';

export async function storeFile(file: Blob): Promise<string> {
  const uri = `${window.location.origin}/${CACHE_NAME}/${crypto.randomUUID()}`;
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(file));
  return uri;
}

export async function readFile(uri: string): Promise<Blob> {
  const response = (await caches.match(uri)) ?? (await fetch(uri));
  return response.blob();
}

export async function deleteFile(uri: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(uri);
}

export async function deleteAllFiles(): Promise<void> {
  await caches.delete(CACHE_NAME);
}
