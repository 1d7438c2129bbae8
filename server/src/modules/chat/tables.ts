import type { ChatParty } from '@rumfa/contract/chat/schemas';
import type { PurchaseLink } from '@rumfa/contract/marketplace/purchase';
import type { Generated, Selectable } from 'kysely';

import type { Json, Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    chatThreads: {
      id: Generated<string>;
      businessId: string;
      branchId: string;
      customerId: string;
      customerName: string;
      customerPhone: string | null;
      purchase: Json<PurchaseLink> | null;
      lastSequence: Generated<number>;
      lastSender: ChatParty | null;
      lastMessageAt: Date | null;
      preview: Generated<string>;
      unreadCount: Generated<number>;
      branchReadSequence: Generated<number>;
      customerReadSequence: Generated<number>;
    };
    chatMessages: {
      id: string;
      threadId: string;
      sequence: number;
      sender: ChatParty;
      authorId: string | null;
      text: string;
      imageUrl: string | null;
      createdAt: Date;
    };
  }
}

export type ThreadRow = Selectable<Tables['chatThreads']>;
export type MessageRow = Selectable<Tables['chatMessages']>;
