import { type Endpoint, type InputOf, pathFor, requestFor } from '@rumfa/contract/core/endpoint';
import { useState } from 'react';

import type { OutputFile } from '@/lib/ports/documents';
import { usePorts } from '@/lib/ports/ports-context';
import { useAppSelector } from '@/lib/store/store-hooks';
import { showToast } from '@/lib/toast';

interface DocumentActions {
  isBusy: boolean;
  /** The `content` of an `OutputFile` that a download endpoint serves. */
  createDownload<E extends Endpoint>(endpoint: E, input: InputOf<E>): OutputFile['content'];
  shareFile(file: OutputFile): Promise<void>;
  saveFile(file: OutputFile): Promise<void>;
  printHtml(html: string, pageWidthPoints?: number): Promise<void>;
}

/** The documents port, with a busy flag and a toast for each failure. */
export function useDocuments(): DocumentActions {
  const { backend, documents } = usePorts();
  const token = useAppSelector((state) => state.session.token);
  const [isBusy, setIsBusy] = useState(false);

  async function trackOperation(operation: Promise<void>, failureMessage: string): Promise<void> {
    setIsBusy(true);
    await operation.catch(() => showToast('bad', failureMessage));
    setIsBusy(false);
  }

  async function saveAndConfirm(file: OutputFile): Promise<void> {
    if (await documents.saveFile(file)) showToast('good', `Saved as ${file.name}.`);
  }

  return {
    isBusy,
    createDownload: (endpoint, input) => ({
      url: backend.baseUrl + pathFor(endpoint, input),
      headers: requestFor(endpoint, input, token).headers,
    }),
    shareFile: (file) =>
      trackOperation(documents.shareFile(file), 'The file could not be shared. Try again.'),
    saveFile: (file) =>
      trackOperation(saveAndConfirm(file), 'The file could not be saved. Try again.'),
    printHtml: (html, pageWidthPoints) =>
      trackOperation(
        documents.printHtml(html, pageWidthPoints),
        'Printing did not start. Try again.',
      ),
  };
}
