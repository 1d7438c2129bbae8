import { formatDuration } from '@rumfa/contract/bookings/format';
import { countOf } from '@rumfa/contract/core/words';
import { formatServicePrice, isNightly } from '@rumfa/contract/services/pricing';
import type { Service } from '@rumfa/contract/services/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useSearch } from '@/hooks/use-search';
import { useWorkplace } from '@/hooks/use-workplace';
import { useServiceList } from '@/lib/endpoints/services';

function openNewService(): void {
  router.push('/services/new');
}

const NO_SERVICES: StatusMessageProps = {
  icon: 'calendar-outline',
  title: 'No services yet',
  message: 'Add what customers can book: a treatment, a table or a room.',
  action: { label: 'Add your first service', onPress: openNewService },
};
const NO_MATCHES: StatusMessageProps = {
  icon: 'search-outline',
  title: 'No service matches',
  message: 'Try a shorter word or another spelling.',
};

function describeService(service: Service): string {
  const size = isNightly(service)
    ? countOf(service.capacity, 'room')
    : `${formatDuration(service.durationMin)} · ${service.capacity} at a time`;
  return service.autoConfirm ? size : `${size} · You confirm`;
}

export function ServicesPage(): ReactNode {
  const { branchId, category } = useWorkplace();
  const { searchText, setSearchText, search } = useSearch();
  const servicesQuery = useServiceList({ branchId, query: { search } });
  const showsResourcesLink = !search && servicesQuery.data?.some((service) => !isNightly(service));

  return (
    <StackPage
      title={category === 'hotel' ? 'Rooms and services' : 'Services'}
      action={<IconButton icon="add" label="Add service" fill="brand" onPress={openNewService} />}
    >
      <View className="px-4 pb-3">
        <SearchBox label="Search services" value={searchText} onChange={setSearchText} />
      </View>
      <PagedList
        query={servicesQuery}
        emptyState={search ? NO_MATCHES : NO_SERVICES}
        header={
          showsResourcesLink && (
            <LinkRow
              icon="people-outline"
              title="People and places"
              caption="The stylists, chairs or tables that services share"
              onPress={() => router.push('/services/resources')}
            />
          )
        }
        renderItem={(service) => (
          <Row
            title={service.name}
            caption={describeService(service)}
            leading={
              <IconDisc
                icon={isNightly(service) ? 'bed-outline' : 'sparkles-outline'}
                tone="neutral"
              />
            }
            onPress={() => router.push(`/services/${service.id}`)}
          >
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              <Text variant="strong">{formatServicePrice(service)}</Text>
              {service.available ? (
                <Badge label="Available" tone="good" />
              ) : (
                <Badge label="Unavailable" tone="bad" />
              )}
            </View>
          </Row>
        )}
      />
    </StackPage>
  );
}
