import { zodResolver } from '@hookform/resolvers/zod';
import type { Point } from '@rumfa/contract/core/fields';
import { deliveryAddressSchema, type Order } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormText } from '@/components/shared/form/FormText';
import { PinField } from '@/components/shared/location/PinField';
import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { useOrderAddressUpdate } from '@/lib/endpoints/orders';

export function EditAddressSheet({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const addressUpdate = useOrderAddressUpdate();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(deliveryAddressSchema),
    defaultValues: {
      address: order.address ?? '',
      instructions: order.instructions ?? '',
      lat: order.addressLat ?? 0,
      lng: order.addressLng ?? 0,
    },
  });
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });

  const saveAddress = handleSubmit(async (body) => {
    if (await addressUpdate.mutate({ branchId: order.branchId, orderId: order.id, body }))
      onClose();
  });

  function movePin(position: Point): void {
    setValue('lat', position.lat);
    setValue('lng', position.lng);
  }

  return (
    <Sheet
      title="Delivery details"
      onClose={onClose}
      footer={
        <MutationButton
          label="Save details"
          isLoading={addressUpdate.isPending}
          onPress={saveAddress}
        />
      }
    >
      <FormText control={control} name="address" label="Address" />
      <FormText control={control} name="instructions" label="Instructions for the rider" />
      <PinField position={{ lat, lng }} onChange={movePin} />
    </Sheet>
  );
}
