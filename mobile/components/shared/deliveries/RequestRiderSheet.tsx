import { zodResolver } from '@hookform/resolvers/zod';
import { type Delivery, type OwnRider, ownRiderSchema } from '@rumfa/contract/deliveries/schemas';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FormText } from '@/components/shared/form/FormText';
import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRequestId } from '@/hooks/use-request-id';
import type { RequestError } from '@/lib/backend/request-errors';
import {
  useDeliveryOwnRiderAssign,
  useDeliveryPartnerRequest,
  useDeliveryQuoteList,
} from '@/lib/endpoints/deliveries';
import { createFormErrorHandler } from '@/lib/forms';
import { showRequestError } from '@/lib/store/define-mutation';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

import { CarrierOptions } from './CarrierOptions';

/** Offers the partners' quotes and the branch's own rider, then opens tracking. */
export function RequestRiderSheet({
  order,
  onClose,
}: {
  order: OrderSummary;
  onClose(): void;
}): ReactNode {
  const orderKey = { branchId: order.branchId, orderId: order.id };
  const id = useRequestId();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const quoteQuery = useDeliveryQuoteList(orderKey);
  const partnerRequest = useDeliveryPartnerRequest();
  const ownRiderAssign = useDeliveryOwnRiderAssign();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(ownRiderSchema),
    defaultValues: { riderName: '', riderPhone: '' },
  });
  const [selection, setSelection] = useState<{ isOwnRider: boolean; partnerId?: string }>({
    isOwnRider: false,
  });

  const quotes = quoteQuery.data?.quotes;
  const isOwnRider = selection.isOwnRider || quotes?.length === 0;
  const partnerId = selection.partnerId ?? quotes?.[0]?.partnerId;
  const selectedQuote = isOwnRider
    ? undefined
    : quotes?.find((quote) => quote.partnerId === partnerId);

  function openTracking(delivery: Delivery, submittedFields: Partial<Delivery>): void {
    warnIfSavedEarlier(delivery, submittedFields, 'A rider was already requested.');
    void notificationAsync(NotificationFeedbackType.Success);
    onClose();
    router.navigate(`/orders/${order.id}/rider`);
  }

  function handlePartnerError(error: RequestError): void {
    showRequestError(error);
    if (error.code === 'quote_expired') void quoteQuery.refetch();
  }

  async function requestPartnerRider(): Promise<void> {
    if (!selectedQuote) return;
    const input = { ...orderKey, body: { id, quote: selectedQuote } };
    const delivery = await partnerRequest.mutate(input, handlePartnerError);
    if (delivery) openTracking(delivery, { partnerName: selectedQuote.partnerName });
  }

  async function assignOwnRider(rider: OwnRider): Promise<void> {
    const input = { ...orderKey, body: { id, ...rider } };
    const delivery = await ownRiderAssign.mutate(input, createFormErrorHandler(setError));
    if (delivery) openTracking(delivery, rider);
  }

  const footer = isOwnRider ? (
    <MutationButton
      label="Assign rider"
      isLoading={ownRiderAssign.isPending}
      onPress={handleSubmit(assignOwnRider)}
    />
  ) : (
    <MutationButton
      label="Request rider"
      disabled={!selectedQuote || quoteQuery.isFetching || quoteQuery.error !== undefined}
      isLoading={partnerRequest.isPending}
      onPress={requestPartnerRider}
    />
  );
  return (
    <Sheet title={`Who delivers #${order.number}?`} footer={footer} onClose={onClose}>
      {/* On a small phone the keyboard leaves room for the two fields only. */}
      {!(isOwnRider && isKeyboardVisible) && (
        <CarrierOptions
          quoteQuery={quoteQuery}
          selectedQuote={selectedQuote}
          isOwnRider={isOwnRider}
          onSelectPartner={(selectedId) =>
            setSelection({ isOwnRider: false, partnerId: selectedId })
          }
          onSelectOwnRider={() => setSelection({ isOwnRider: true })}
        />
      )}
      {isOwnRider ? (
        <>
          <FormText
            control={control}
            name="riderName"
            label="Rider's name"
            autoCapitalize="words"
          />
          <FormText
            control={control}
            name="riderPhone"
            label="Rider's phone number"
            keyboardType="phone-pad"
          />
        </>
      ) : (
        <Text variant="caption">
          The charge comes out of this order’s money. The final bill can differ from the price
          shown.
        </Text>
      )}
    </Sheet>
  );
}
