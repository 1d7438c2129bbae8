export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  /** A `url` is streamed to disk, so its size does not affect memory. */
  content:
    { base64: string } | { url: string; headers: Record<string, string> } | { pdfFromHtml: string };
}

export interface Documents {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the system share sheet. */
  shareFile(file: OutputFile): Promise<void>;
  /** Writes to a directory that the user picks. Resolves with false when the user cancels. */
  saveFile(file: OutputFile): Promise<boolean>;
  /** Opens the system print dialog. `pageWidthPoints` is in 1/72 inch. */
  printHtml(html: string, pageWidthPoints?: number): Promise<void>;
}
