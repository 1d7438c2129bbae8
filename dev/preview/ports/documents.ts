import type { Documents, OutputFile } from '@/lib/ports/documents';

import { storeFile } from './file-store';
import { openFileDialog } from './open-file-dialog';

const PRINT_FRAME_ID = 'print-frame';

async function printHtml(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    hidden: true,
    srcdoc: html,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** A browser has no share sheet, and creates a PDF only through its print dialog. */
async function downloadFile({ name, mimeType, content }: OutputFile): Promise<void> {
  if ('pdfFromHtml' in content) return printHtml(content.pdfFromHtml);
  const response = await ('url' in content
    ? fetch(content.url, { headers: content.headers })
    : fetch(`data:${mimeType};base64,${content.base64}`));
  if (!response.ok) throw new Error(`The download of ${name} returned status ${response.status}.`);
  const objectUrl = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href: objectUrl, download: name }).click();
  URL.revokeObjectURL(objectUrl);
}

export const browserDocuments: Documents = {
  printHtml,
  shareFile: downloadFile,

  async saveFile(file) {
    await downloadFile(file);
    return true;
  },

  async pickDocument() {
    const [file] = await openFileDialog({});
    return file ? { uri: await storeFile(file), name: file.name, sizeBytes: file.size } : null;
  },
};
