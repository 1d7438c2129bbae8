import { z } from 'zod';

import { branchProfileSchema } from '../businesses/profile';
import { branchSchema } from '../businesses/schemas';
import { id } from '../core/fields';
import { defineRefusals } from '../core/refusal';

/** Archived branches count too. */
export const MAX_BRANCHES = 50;

export const branchFieldsSchema = branchProfileSchema.pick({
  name: true,
  phone: true,
  location: true,
});

export const newBranchSchema = branchFieldsSchema.extend({ id });
export type NewBranch = z.infer<typeof newBranchSchema>;

export const branchSummarySchema = branchSchema.pick({
  id: true,
  name: true,
  address: true,
  area: true,
  photos: true,
  status: true,
  closesAt: true,
  pauseReason: true,
  pausedUntil: true,
  archived: true,
});
export type BranchSummary = z.input<typeof branchSummarySchema>;

export const branchRefusal = defineRefusals({
  branch_limit: 409,
  last_branch: 409,
  work_outstanding: 409,
});
