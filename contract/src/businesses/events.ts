import { z } from 'zod';

import { id } from '../core/fields';

/** Sent to a user whose workplaces or received invitations changed. */
export const accountUpdated = { name: 'account:updated', payload: z.object({}) } as const;

export const branchUpdated = {
  name: 'branch:updated',
  access: 'branchView',
  payload: z.object({ branchId: id }),
} as const;
