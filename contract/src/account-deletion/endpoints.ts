import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged } from '../core/fields';
import { koboAmount } from '../core/money';
import { deletionCheckSchema } from './schemas';

export const accountDeletionEndpoints = defineEndpoints({
  accountDeletionCheck: {
    method: 'GET',
    path: '/me/deletion',
    access: 'user',
    summary: "List what blocks the deletion of the user's account",
    response: deletionCheckSchema,
  },
  accountDelete: {
    method: 'POST',
    path: '/me/deletion',
    access: 'user',
    summary: 'Delete the user and close the businesses that they own',
    body: z.object({
      forfeitKobo: koboAmount().describe(
        'The balance that the user agrees to give up. It must equal `forfeitKobo` of the check.',
      ),
    }),
    response: acknowledged,
  },
});
