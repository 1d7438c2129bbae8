import type { LocalFiles } from '@/lib/ports/local-files';

import { deleteAllFiles, deleteFile, readFile } from './file-store';

export const browserLocalFiles: LocalFiles = {
  restoreFileUri: (storedValue) => storedValue,
  deleteFile,
  deleteDraftFiles: deleteAllFiles,

  // XMLHttpRequest, because fetch reports no upload progress.
  async uploadFile({ url, headers, fileUri, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await readFile(fileUri));
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.addEventListener('progress', ({ loaded, total }) =>
        onProgress(loaded / total),
      );
      request.addEventListener('load', () =>
        resolve({ status: request.status, body: request.responseText }),
      );
      request.addEventListener('error', () => reject(new Error(`The upload to ${url} failed.`)));
      request.addEventListener('abort', () =>
        reject(new Error(`The upload to ${url} was aborted.`)),
      );
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
