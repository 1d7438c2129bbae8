import { z } from 'zod';

import { email, phone } from '../core/contact';
import { requiredText } from '../core/fields';

/** A person as the consumer app knows them. Rumfa keeps no customer accounts. */
export const customerSchema = z.object({
  id: requiredText(100, "Give the customer's id."),
  name: requiredText(80, "Give the customer's name."),
  phone: phone.optional(),
  email: email.optional(),
});
export type Customer = z.infer<typeof customerSchema>;
