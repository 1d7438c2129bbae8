export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Operations on the file URIs that the photo, video and document pickers return. */
export interface LocalFiles {
  /** Posts the file as the multipart field `file`. Rejects when no response arrives. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /**
   * Returns the current URI of a file that an earlier launch stored, and any other string unchanged.
   * iOS moves the app's directories when the app is updated.
   */
  restoreFileUri(storedValue: string): string;
  /** Does nothing when the file no longer exists. */
  deleteFile(fileUri: string): Promise<void>;
  /** Deletes every picked photo and video. */
  deleteDraftFiles(): Promise<void>;
}
