import type { Contact } from '@rumfa/contract/core/contact';
import type { Generated, Selectable } from 'kysely';

import type { Json, Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    users: {
      id: string;
      phone: string | null;
      email: string | null;
      name: Generated<string>;
      lastBranchId: string | null;
      createdAt: Date;
    };
    signInChallenges: {
      id: string;
      contact: Json<Contact>;
      codes: Json<{ hash: string; expiresAt: string }[]>;
      wrongTries: Generated<number>;
      expiresAt: Date;
    };
    sessions: {
      id: string;
      userId: string;
      tokenHash: string;
      codeEnteredAt: Date;
      expiresAt: Date;
    };
  }
}

export type UserRow = Selectable<Tables['users']>;
