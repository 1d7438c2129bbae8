import { formatNaira } from '@rumfa/contract/core/money';
import type { DeliveryQuote } from '@rumfa/contract/deliveries/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RetryNotice } from '@/components/shared/RetryNotice';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { Loader } from '@/components/ui/Loader';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { useDeliveryQuoteList } from '@/lib/endpoints/deliveries';

interface CarrierOptionsProps {
  quoteQuery: ReturnType<typeof useDeliveryQuoteList>;
  selectedQuote: DeliveryQuote | undefined;
  isOwnRider: boolean;
  onSelectPartner(partnerId: string): void;
  onSelectOwnRider(): void;
}

function PartnerOptions({
  quoteQuery: { data, error, isFetching, refetch },
  selectedQuote,
  onSelectPartner,
}: CarrierOptionsProps): ReactNode {
  if (error && !isFetching) {
    return <RetryNotice message={error.message} onRetry={refetch} />;
  }
  if (!data || isFetching) {
    return (
      <View className="min-h-[48px] flex-row items-center gap-3">
        <Loader />
        <Text color="ink-quiet">Checking prices</Text>
      </View>
    );
  }
  return (
    <>
      {data.quotes.map(({ partnerId, partnerName, feeKobo, pickupEtaMin }) => (
        <CheckRow
          key={partnerId}
          role="radio"
          label={`${partnerName} · ${formatNaira(feeKobo)}`}
          caption={
            pickupEtaMin === null ? undefined : `Can be with you in about ${pickupEtaMin} min`
          }
          isChecked={partnerId === selectedQuote?.partnerId}
          onPress={() => onSelectPartner(partnerId)}
        />
      ))}
      {data.unavailablePartners.map(({ partnerId, partnerName, reason }) => (
        <Notice
          key={partnerId}
          tone="neutral"
          message={`${partnerName}: ${reason}`}
          control={
            <Button
              label="Ask again"
              accessibleLabel={`Ask ${partnerName} again`}
              shape="compact"
              fill="white"
              onPress={refetch}
            />
          }
        />
      ))}
    </>
  );
}

export function CarrierOptions(props: CarrierOptionsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Who delivers" className="gap-2">
      <PartnerOptions {...props} />
      <CheckRow
        role="radio"
        label="My own rider"
        caption="No charge. You send them a link."
        isChecked={props.isOwnRider}
        onPress={props.onSelectOwnRider}
      />
    </View>
  );
}
