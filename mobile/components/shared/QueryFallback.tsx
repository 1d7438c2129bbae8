import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Loader } from '@/components/ui/Loader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { NO_RESPONSE_STATUS } from '@/lib/backend/request-errors';
import { navigateBack } from '@/lib/navigation';
import type { QueryState } from '@/lib/store/define-query';
import { isAccessError } from '@/lib/store/fetch-and-cache';

/** Shown while `query` has no data: the loader, or the error with a way forward. */
export function QueryFallback({
  query: { error, isFetching, refetch },
}: {
  query: QueryState<unknown>;
}): ReactNode {
  if (!error || isFetching) {
    return (
      <View className="items-center py-16">
        <Loader />
      </View>
    );
  }
  if (isAccessError(error)) {
    return (
      <StatusMessage
        icon={error.status === 404 ? 'search-outline' : 'lock-closed-outline'}
        title="Not available"
        message={error.message}
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }
  return (
    <StatusMessage
      icon={error.status === NO_RESPONSE_STATUS ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="bad"
      title="This did not load"
      message={error.message}
      action={{ label: 'Try again', onPress: refetch }}
    />
  );
}
