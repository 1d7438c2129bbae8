import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';

const mediaKindSchema = z.enum(['photo', 'private_photo', 'video']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaEndpoints = defineEndpoints({
  mediaUpload: {
    method: 'POST',
    path: '/media',
    access: 'user',
    summary: 'Upload one file as multipart/form-data',
    query: z.object({ kind: mediaKindSchema.default('photo') }),
    response: z.object({ url: z.string().describe("Relative to the server's address") }),
  },
});
