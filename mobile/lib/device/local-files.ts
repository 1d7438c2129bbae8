import { refusal } from '@rumfa/contract/core/refusal';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { LocalFiles } from '@/lib/ports/local-files';

const DRAFT_FILE_URI_PATTERN = /^file:\/\/.+\/drafts\/([\w.-]+)$/;

const draftsDirectory = new Directory(Paths.document, 'drafts');

/** Moves a file out of the cache directory, which the system may purge, and returns its new URI. */
export async function moveToDraftsDirectory(fileUri: string): Promise<string> {
  draftsDirectory.create({ idempotent: true });
  const source = new File(fileUri);
  const destination = new File(draftsDirectory, randomUUID() + source.extension);
  await source.move(destination);
  return destination.uri;
}

export const deviceLocalFiles: LocalFiles = {
  async uploadFile({ url, headers, fileUri, signal, onProgress }) {
    const file = new File(fileUri);
    if (!file.exists)
      throw refusal(
        'invalid_input',
        'That file is no longer on this phone. Remove it and add it again.',
      );
    return file.upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
  },

  restoreFileUri(storedValue) {
    const fileName = DRAFT_FILE_URI_PATTERN.exec(storedValue)?.[1];
    return fileName ? new File(draftsDirectory, fileName).uri : storedValue;
  },

  async deleteFile(fileUri) {
    const file = new File(fileUri);
    if (file.exists) file.delete();
  },

  async deleteDraftFiles() {
    if (draftsDirectory.exists) draftsDirectory.delete();
  },
};
