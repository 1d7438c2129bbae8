import { zodResolver } from '@hookform/resolvers/zod';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormText } from '@/components/shared/form/FormText';
import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { useUserRename } from '@/lib/endpoints/identity';

export function RenameSheet({ name, onClose }: { name: string; onClose(): void }): ReactNode {
  const userRename = useUserRename();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(identityEndpoints.userRename.body),
    defaultValues: { name },
  });
  const saveName = handleSubmit(async (body) => {
    if (await userRename.mutate({ body })) onClose();
  });

  return (
    <Sheet
      title="Change your name"
      footer={
        <MutationButton label="Save name" isLoading={userRename.isPending} onPress={saveName} />
      }
      onClose={onClose}
    >
      <FormText
        control={control}
        name="name"
        label="Your name"
        hint="Your team sees it beside the orders that you handle."
        autoComplete="name"
        autoCapitalize="words"
      />
    </Sheet>
  );
}
