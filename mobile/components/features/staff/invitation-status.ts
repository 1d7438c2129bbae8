import { formatLagos } from '@rumfa/contract/core/lagos-time';
import { formatAddress } from '@rumfa/contract/identity/contact-address';
import type { Invitation } from '@rumfa/contract/staff/schemas';

import type { BadgeProps } from '@/components/ui/Badge';
import { showToast } from '@/lib/toast';

const UNSENT_MESSAGE =
  'We could not send the message. They will still see the invitation when they sign in.';

export function describeInvitationStatus(
  { status, sentAt, expiresAt }: Invitation,
  now: number,
): BadgeProps & { message: string } {
  const expiry = formatLagos(expiresAt, 'D MMM, HH:mm');
  if (status === 'declined')
    return { label: 'Declined', tone: 'bad', message: 'They declined this invitation.' };
  if (Date.parse(expiresAt) <= now)
    return { label: 'Expired', tone: 'neutral', message: `This invitation expired on ${expiry}.` };
  if (sentAt === null) return { label: 'Not sent', tone: 'bad', message: UNSENT_MESSAGE };
  return {
    label: 'Invited',
    tone: 'caution',
    message: `They can sign in and join until ${expiry}.`,
  };
}

export function showDeliveryToast({ recipient, sentAt }: Invitation): void {
  if (sentAt === null) showToast('caution', UNSENT_MESSAGE);
  else showToast('good', `Invitation sent to ${formatAddress(recipient)}.`);
}
