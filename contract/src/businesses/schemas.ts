import { z } from 'zod';

import { phone } from '../core/contact';
import { id, instant, point, requiredText, text } from '../core/fields';
import { defineRefusals } from '../core/refusal';
import { roleSchema } from '../core/roles';
import { userSchema } from '../identity/schemas';
import { receivedInvitationSchema } from '../staff/schemas';
import { timetableSchema } from './hours';

export const categorySchema = z.enum(
  ['restaurant', 'salon', 'hotel', 'other'],
  'Choose what kind of business this is.',
);
export type Category = z.infer<typeof categorySchema>;

export const CATEGORY_NAMES: Record<Category, string> = {
  restaurant: 'Restaurant',
  salon: 'Salon',
  hotel: 'Hotel',
  other: 'Other service',
};

export const businessSchema = z.object({
  id,
  name: z.string(),
  category: categorySchema,
  description: z.string(),
  logoUrl: z.string().nullable(),
  qrSlug: z.string(),
  createdAt: instant,
});
export type Business = z.input<typeof businessSchema>;

export const locationSchema = point.extend({
  address: requiredText(200, 'Enter the street and a landmark.'),
  area: requiredText(120, 'Choose the town or area.'),
});
export type BranchLocation = z.infer<typeof locationSchema>;

export const readinessItemSchema = z.object({
  id,
  label: requiredText(80, 'Say what must be checked.'),
  required: z.boolean(),
});
export type ReadinessItem = z.infer<typeof readinessItemSchema>;

export const branchSchema = z.object({
  id,
  businessId: id,
  name: z.string(),
  ...locationSchema.shape,
  phone: z.string(),
  whatsapp: z.string().describe('Empty when not given'),
  email: z.string().describe('Empty when not given'),
  photos: z.array(z.string()),
  ...timetableSchema.shape,
  readinessItems: z.array(readinessItemSchema),
  status: z.enum(['open', 'closed']),
  openedAt: instant.nullable(),
  closesAt: instant.nullable(),
  pauseReason: z.enum(['busy', 'missed_orders']).nullable(),
  pausedUntil: instant.nullable().describe('Empty for a pause that only Resume ends'),
  archived: z.boolean(),
});
export type Branch = z.input<typeof branchSchema>;

export const newBusinessSchema = z.object({
  id,
  name: requiredText(80, 'Enter the name of your business.'),
  category: categorySchema,
  description: text(500),
  phone,
  location: locationSchema,
});
export type NewBusiness = z.infer<typeof newBusinessSchema>;

/** A branch in which the user may work. */
const workplaceSchema = z.object({
  branchId: id,
  branchName: z.string(),
  businessId: id,
  businessName: z.string(),
  category: categorySchema,
  role: roleSchema,
});
export type Workplace = z.infer<typeof workplaceSchema>;

export const accountSchema = z.object({
  user: userSchema,
  lastBranchId: id.nullable(),
  workplaces: z.array(workplaceSchema),
  invitations: z.array(receivedInvitationSchema),
  supportEmail: z.string().describe("The operator's e-mail address"),
});

export const businessRefusal = defineRefusals({ business_closed: 409, business_limit: 409 });
