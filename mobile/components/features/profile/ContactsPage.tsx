import { branchProfileSchema } from '@rumfa/contract/businesses/profile';
import { formatPhone } from '@rumfa/contract/core/contact';
import type { ReactNode } from 'react';

import { BranchProfileEditor } from '@/components/shared/businesses/BranchProfileEditor';
import { FormText } from '@/components/shared/form/FormText';
import { Card } from '@/components/ui/Card';

const contactsSchema = branchProfileSchema.pick({ phone: true, whatsapp: true, email: true });

export function ContactsPage(): ReactNode {
  return (
    <BranchProfileEditor
      title="Contact details"
      schema={contactsSchema}
      selectValues={({ phone, whatsapp, email }) => ({
        phone: formatPhone(phone),
        whatsapp: formatPhone(whatsapp),
        email,
      })}
      renderFields={(control) => (
        <Card>
          <FormText
            control={control}
            name="phone"
            label="Phone"
            icon="call-outline"
            hint="Customers and riders call this number."
            inputMode="tel"
            autoComplete="tel"
          />
          <FormText
            control={control}
            name="whatsapp"
            label="WhatsApp (optional)"
            icon="logo-whatsapp"
            inputMode="tel"
            autoComplete="tel"
          />
          <FormText
            control={control}
            name="email"
            label="E-mail (optional)"
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      )}
    />
  );
}
