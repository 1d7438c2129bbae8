import { readFile } from 'node:fs/promises';

import { customerChatEndpoints } from '@rumfa/contract/chat/marketplace-endpoints';
import { formatLagos } from '@rumfa/contract/core/lagos-time';
import type { Command } from 'commander';

import { markReadByCustomer, sendCustomerMessage, uploadCustomerPhoto } from '../../actors/chat';
import type { Call } from '../../api-client';
import { DEV_PORTS, localUrl } from '../../local-settings';
import { addPurchaseOptions, parsePurchaseKey, type PurchaseOptions } from '../purchase-options';
import { startVisit, titleOf, visitCommand, type VisitOptions } from '../visit';

const API_URL = localUrl(DEV_PORTS.api);

interface MessageOptions extends VisitOptions, PurchaseOptions {
  photo?: string;
}

async function sendMessage(
  marketplace: Call,
  text: string | undefined,
  options: MessageOptions,
): Promise<void> {
  const { branch, customer } = await startVisit(marketplace, options);
  const imageUrl =
    options.photo && (await uploadCustomerPhoto(API_URL, await readFile(options.photo)));
  await sendCustomerMessage(marketplace, {
    branchId: branch.id,
    customer,
    purchase: parsePurchaseKey(options),
    text,
    imageUrl,
  });
  console.log(`Sent to ${titleOf(branch)}. Read the replies with the chat command.`);
}

async function printThread(marketplace: Call, options: VisitOptions): Promise<void> {
  const { branch, customer } = await startVisit(marketplace, options);
  const threads = await marketplace(customerChatEndpoints.customerThreadList, {
    query: { customerId: customer.id, branchId: branch.id },
  });
  const [thread] = threads.items;
  if (!thread) return console.log(`${customer.name} has no chat with ${titleOf(branch)}.`);

  const messages = await marketplace(customerChatEndpoints.customerMessageList, {
    threadId: thread.id,
    query: {},
  });
  for (const { createdAt, sender, text, imageUrl } of messages.items.reverse()) {
    const senderName = sender === 'customer' ? thread.customerName : branch.businessName;
    console.log(`${formatLagos(createdAt, 'D MMM HH:mm')}  ${senderName}: ${text}`);
    if (imageUrl) console.log(`  Photo: ${API_URL}${imageUrl}`);
  }
  await markReadByCustomer(marketplace, { threadId: thread.id, sequence: thread.lastSequence });
}

export default function addChatCommands(program: Command, marketplace: Call): void {
  addPurchaseOptions(visitCommand(program, 'message'))
    .description('send a chat message')
    .argument('[text]')
    .option('--photo <file>', 'attach a JPEG, PNG or WebP file')
    .action((text: string | undefined, options: MessageOptions) =>
      sendMessage(marketplace, text, options),
    );

  visitCommand(program, 'chat')
    .description('print the latest messages of the chat and mark them as read')
    .action((options: VisitOptions) => printThread(marketplace, options));
}
