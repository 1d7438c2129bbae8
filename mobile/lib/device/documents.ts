import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents, OutputFile } from '@/lib/ports/documents';

/** The codes with which the directory picker and the iOS print dialog reject on dismissal. */
const CANCELLATION_CODES = [
  'ERR_PICKER_CANCELLED',
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PRINT_INCOMPLETE',
];

function ignoreCancellation(error: Error & { code?: string }): null {
  if (error.code && CANCELLATION_CODES.includes(error.code)) return null;
  throw error;
}

async function writeToCache({ name, content }: OutputFile): Promise<File> {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
  if ('url' in content) {
    await File.downloadFileAsync(content.url, file, { headers: content.headers });
  } else if ('pdfFromHtml' in content) {
    const { uri } = await printToFileAsync({ html: content.pdfFromHtml });
    await new File(uri).move(file);
  } else {
    file.write(content.base64, { encoding: 'base64' });
  }
  return file;
}

/** On Android the `name` of a picked file is an opaque document id. A copy gets its display name. */
async function copyToCache(pickedFile: File): Promise<File> {
  const directory = new Directory(Paths.cache, randomUUID());
  directory.create();
  await pickedFile.copy(directory);
  const [copiedFile] = directory.list();
  if (!(copiedFile instanceof File))
    throw new Error(`Cannot copy ${pickedFile.uri} to ${directory.uri}.`);
  return copiedFile;
}

export const deviceDocuments: Documents = {
  async pickDocument() {
    const { result: pickedFile } = await File.pickFileAsync({});
    if (!pickedFile) return null;
    const file = await copyToCache(pickedFile);
    return { uri: file.uri, name: file.name, sizeBytes: file.size };
  },

  async shareFile(output) {
    const file = await writeToCache(output);
    await shareAsync(file.uri, { mimeType: output.mimeType, dialogTitle: output.name });
  },

  async saveFile(output) {
    const file = await writeToCache(output);
    const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
    if (!directory) return false;
    await file.copy(directory, { overwrite: true });
    return true;
  },

  async printHtml(html, pageWidthPoints) {
    await printAsync({ html, width: pageWidthPoints }).catch(ignoreCancellation);
  },
};
