export type MediaRecordType = 'product' | 'branch' | 'business' | 'message' | 'reel';

export interface MediaTable {
  url: string;
  userId: string | null;
  businessId: string | null;
  checkAt: Date | null;
}

declare module '../../platform/database' {
  interface Tables {
    media: MediaTable;
    mediaUses: { recordType: MediaRecordType; recordId: string; url: string };
  }
}
