import type { DeletionCheck } from '@rumfa/contract/account-deletion/schemas';
import { formatNaira } from '@rumfa/contract/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { type GlyphName, Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/use-workplace';

function EffectLine({ icon, text }: { icon: GlyphName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={19} color="ink-quiet" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

export function DeletionEffectsCard({
  check: { ownedBusinessNames, debtKobo },
}: {
  check: DeletionCheck;
}): ReactNode {
  const isEmployed = useAccount().workplaces.some(({ role }) => role !== 'owner');
  return (
    <Card title="What happens">
      <EffectLine
        icon="person-remove-outline"
        text="Your account is erased, and you are signed out on every phone."
      />
      {isEmployed && (
        <EffectLine
          icon="people-outline"
          text="You leave every team. Your name stays on the orders and bookings that you handled for them."
        />
      )}
      {ownedBusinessNames.map((name, index) => (
        <EffectLine
          key={index}
          icon="storefront-outline"
          text={`${name} leaves the marketplace for good, and its staff lose access.`}
        />
      ))}
      {ownedBusinessNames.length > 0 && (
        <EffectLine
          icon="document-text-outline"
          text="Your bank details, photos, chats and customer details are erased. Rumfa keeps the record of money in and out."
        />
      )}
      {debtKobo > 0 && (
        <EffectLine
          icon="alert-circle-outline"
          text={`You owe ${formatNaira(debtKobo)}. Deleting your account does not cancel this.`}
        />
      )}
    </Card>
  );
}
