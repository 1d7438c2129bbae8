import { MAX_BRANCH_PHOTOS } from '@rumfa/contract/businesses/profile';
import type { Branch } from '@rumfa/contract/businesses/schemas';
import { formatPhone } from '@rumfa/contract/core/contact';
import { formatDate, lagosDate, weekdayOf } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { useServerTime } from '@/hooks/use-server-time';

import { formatDayHours, listCurrentExceptions } from './hours-labels';

function describeHours({ hours }: Branch, today: string): string {
  const isUniform = new Set(hours.map(formatDayHours)).size === 1;
  return `${isUniform ? 'Every day' : formatDate(today, 'dddd[s]')}: ${formatDayHours(hours[weekdayOf(today)])}`;
}

function describeNextException({ exceptions }: Branch, today: string): string {
  const nextException = listCurrentExceptions(exceptions, today).find(({ date }) => date >= today);
  return nextException
    ? `${formatDate(nextException.date, 'D MMM')}: ${formatDayHours(nextException)}`
    : 'None planned';
}

export function BranchProfileLinks({ branch }: { branch: Branch }): ReactNode {
  const today = lagosDate(useServerTime());
  const photoCount = branch.photos.length;
  return (
    <>
      <LinkRow
        icon="images-outline"
        title="Photos"
        caption={
          photoCount > 0 ? `${photoCount} of ${MAX_BRANCH_PHOTOS}` : 'Show customers your place'
        }
        onPress={() => router.push('/profile/photos')}
      />
      <LinkRow
        icon="time-outline"
        title="Opening hours"
        caption={describeHours(branch, today)}
        onPress={() => router.push('/profile/hours')}
      />
      <LinkRow
        icon="calendar-outline"
        title="Holidays"
        caption={describeNextException(branch, today)}
        onPress={() => router.push('/profile/holidays')}
      />
      <LinkRow
        icon="call-outline"
        title="Contact details"
        caption={formatPhone(branch.phone)}
        onPress={() => router.push('/profile/contacts')}
      />
      <LinkRow
        icon="location-outline"
        title="Address"
        caption={`${branch.address}, ${branch.area}`}
        onPress={() => router.push('/profile/address')}
      />
      <LinkRow
        icon="checkbox-outline"
        title="Readiness checklist"
        caption={`${countOf(branch.readinessItems.length, 'check')} before you open`}
        onPress={() => router.push('/profile/checklist')}
      />
    </>
  );
}
