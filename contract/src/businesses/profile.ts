import { z } from 'zod';

import { email, phone } from '../core/contact';
import { requiredText } from '../core/fields';
import { photoUrlSchema } from '../media/schemas';
import { timetableSchema } from './hours';
import { locationSchema, newBusinessSchema, readinessItemSchema } from './schemas';

export const MAX_BRANCH_PHOTOS = 10;
export const MAX_READINESS_ITEMS = 20;

function areDistinct(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const businessProfileSchema = newBusinessSchema
  .pick({ name: true, category: true, description: true })
  .extend({ logoUrl: photoUrlSchema.nullable() });
export type BusinessProfile = z.infer<typeof businessProfileSchema>;

export const branchProfileSchema = z.object({
  name: requiredText(120, 'Enter a name for the branch.'),
  phone,
  // The form resolver shows the message of a union's first option.
  whatsapp: z.union([phone, z.literal('')], 'Enter a phone number, or leave this empty.'),
  email: z.union([email, z.literal('')], 'Enter an e-mail address, or leave this empty.'),
  location: locationSchema,
  photos: z
    .array(photoUrlSchema)
    .max(MAX_BRANCH_PHOTOS, `Use ${MAX_BRANCH_PHOTOS} photos or fewer.`),
  hours: timetableSchema.shape.hours,
  exceptions: timetableSchema.shape.exceptions.refine(
    (exceptions) => areDistinct(exceptions.map(({ date }) => date)),
    'List each date only once.',
  ),
  readinessItems: z
    .array(readinessItemSchema)
    .max(MAX_READINESS_ITEMS, `Use ${MAX_READINESS_ITEMS} checks or fewer.`)
    .refine((items) => areDistinct(items.map(({ id }) => id)), 'List each check only once.'),
});
export type BranchProfile = z.infer<typeof branchProfileSchema>;

export interface ProfileUpdate<Profile> {
  changes: Partial<Profile>;
  expected: Partial<Profile>;
}

const EXPECTED_DESCRIPTION =
  'The values that the editor started from. The update is refused if a field in `changes` has another value now.';

export const businessUpdateSchema = z.object({
  changes: businessProfileSchema.partial(),
  expected: businessProfileSchema.partial().describe(EXPECTED_DESCRIPTION),
});

export const branchUpdateSchema = z.object({
  changes: branchProfileSchema.partial(),
  expected: branchProfileSchema.partial().describe(EXPECTED_DESCRIPTION),
});

export function getBranchProfile(
  branch: Omit<BranchProfile, 'location'> & BranchProfile['location'],
): BranchProfile {
  return {
    name: branch.name,
    phone: branch.phone,
    whatsapp: branch.whatsapp,
    email: branch.email,
    location: { address: branch.address, area: branch.area, lat: branch.lat, lng: branch.lng },
    photos: branch.photos,
    hours: branch.hours,
    exceptions: branch.exceptions,
    readinessItems: branch.readinessItems,
  };
}
