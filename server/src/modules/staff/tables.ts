import type { Assignment, Invitation } from '@rumfa/contract/staff/schemas';
import type { Generated, Selectable } from 'kysely';

import type { Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    invitations: {
      id: string;
      businessId: string;
      branchId: string;
      role: Assignment['role'];
      recipient: string;
      status: Generated<Invitation['status']>;
      sentAt: Date | null;
      expiresAt: Date;
      createdAt: Date;
    };
  }
}

export type InvitationRow = Selectable<Tables['invitations']>;
