import { readdir } from 'node:fs/promises';

/** The default export of each file in a folder, in order of name. */
export async function loadFolder<Export>(folder: URL): Promise<Export[]> {
  const files = (await readdir(folder)).sort();
  const loaded: { default: Export }[] = await Promise.all(
    files.map((file) => import(new URL(file, folder).href)),
  );
  return loaded.map((module) => module.default);
}
