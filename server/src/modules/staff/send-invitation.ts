import { addressOf, type Contact } from '@rumfa/contract/core/contact';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { parseAddress } from '@rumfa/contract/identity/contact-address';
import { INVITATION_VALIDITY_DAYS } from '@rumfa/contract/staff/schemas';

import type { RateLimit } from '../../platform/rate-limit';
import { type Runtime, transact } from '../../platform/runtime';
import { ProviderFault } from '../../ports/provider-fault';
import { requireReachable, sendMessage } from '../identity/send-message';
import { changeInvitation } from './change-invitation';
import type { InvitationDetails } from './invitation-queries';

const PER_SENDER_AND_RECIPIENT: RateLimit = {
  name: 'invitation-sender-recipient',
  times: 5,
  perMinutes: DAY_MINUTES,
};
const PER_SENDER: RateLimit = { name: 'invitation-sender', times: 60, perMinutes: DAY_MINUTES };
const PER_RECIPIENT: RateLimit = {
  name: 'invitation-recipient',
  times: 20,
  perMinutes: DAY_MINUTES,
};

/** Refuses a contact that cannot be reached, and counts one message against the rate limits. */
export async function consumeInvitationQuota(
  runtime: Runtime,
  senderId: string,
  contact: Contact,
): Promise<void> {
  requireReachable(runtime, contact);
  const recipient = addressOf(contact);
  await runtime.limiter.spend(PER_SENDER_AND_RECIPIENT, `${senderId} ${recipient}`);
  await runtime.limiter.spend(PER_SENDER, senderId);
  await runtime.limiter.spend(PER_RECIPIENT, recipient);
}

/** A provider fault leaves `sentAt` null. The invitation is still valid and shows after sign-in. */
export async function sendInvitation(
  runtime: Runtime,
  invitation: InvitationDetails,
): Promise<InvitationDetails> {
  const { id, recipient, businessName, branchName, role } = invitation;
  const contact = parseAddress(recipient);
  const channelName = 'phone' in contact ? 'number' : 'e-mail address';
  try {
    await sendMessage(runtime, contact, {
      subject: `Join ${businessName} on Rumfa`,
      text: `You are invited to join ${businessName}, ${branchName}, as ${role}. Sign in to the Rumfa app with this ${channelName} within ${INVITATION_VALIDITY_DAYS} days to accept.`,
    });
  } catch (error) {
    if (!(error instanceof ProviderFault)) throw error;
    runtime.log.warn(`invitation ${id} was not sent: ${error.message}`);
    return invitation;
  }
  return transact(runtime, (tx) => changeInvitation(tx, invitation, { sentAt: tx.now }));
}
