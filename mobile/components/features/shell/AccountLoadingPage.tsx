import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loader } from '@/components/ui/Loader';
import { Logo } from '@/components/ui/Logo';
import type { QueryState } from '@/lib/store/define-query';
import { signOut } from '@/lib/store/end-session';
import { useAppDispatch } from '@/lib/store/store-hooks';

export function AccountLoadingPage({ query }: { query: QueryState<unknown> }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <View className="flex-1 items-center justify-center gap-6 bg-brand px-5">
      <Logo />
      {query.error ? (
        <Card className="self-stretch">
          <QueryFallback query={query} />
          <Button
            label="Sign out"
            shape="compactPill"
            fill="grey"
            onPress={() => dispatch(signOut())}
          />
        </Card>
      ) : (
        <Loader />
      )}
    </View>
  );
}
