import { zodResolver } from '@hookform/resolvers/zod';
import { type NewBusiness, newBusinessSchema } from '@rumfa/contract/businesses/schemas';
import { formatPhone } from '@rumfa/contract/core/contact';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useRequestId } from '@/hooks/use-request-id';
import { useSwitchBranch } from '@/hooks/use-switch-branch';
import { useAccount } from '@/hooks/use-workplace';
import { useBusinessCreate } from '@/lib/endpoints/businesses';
import { createFormErrorHandler, showValidationToast } from '@/lib/forms';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

interface NewBusinessForm {
  control: Control<NewBusiness>;
  isPending: boolean;
  isCreated: boolean;
  /** Validates the form, creates the business and selects its first branch. */
  createBusiness(): Promise<void>;
}

export function useNewBusinessForm(): NewBusinessForm {
  const { user } = useAccount();
  const requestId = useRequestId();
  const businessCreate = useBusinessCreate();
  const switchBranch = useSwitchBranch();
  const [isCreated, setIsCreated] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(newBusinessSchema),
    defaultValues: {
      id: requestId,
      name: '',
      category: undefined,
      description: '',
      phone: user.phone ? formatPhone(user.phone) : '',
      location: { area: '', address: '' },
    },
  });

  const createBusiness = handleSubmit(async (body) => {
    const response = await businessCreate.mutate({ body }, createFormErrorHandler(setError));
    if (!response) return;
    const { business } = response;
    warnIfSavedEarlier(
      business,
      { name: body.name, category: body.category, description: body.description },
      `${business.name} was already created.`,
    );
    switchBranch(response.branch.id);
    setIsCreated(true);
  }, showValidationToast);

  return { control, isPending: businessCreate.isPending, isCreated, createBusiness };
}
