import type { ChatParty } from '@rumfa/contract/chat/schemas';
import sharp from 'sharp';

import {
  markReadByBranch,
  markReadByCustomer,
  sendBranchMessage,
  sendCustomerMessage,
  uploadCustomerPhoto,
} from '../../actors/chat';
import { inTurn, SAMPLE_CUSTOMERS, type Story, type World } from '../world';

const MINUTES_BETWEEN_MESSAGES = 2;

const GATE_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="#cfe8f7"/>
    <circle cx="82" cy="26" r="17" fill="#4c8c4a"/>
    <path d="M22 30 46 14 70 30z" fill="#a8492f"/>
    <rect x="26" y="30" width="40" height="14" fill="#fbf4e4"/>
    <rect y="42" width="100" height="42" fill="#ecd9b0"/>
    <rect y="84" width="100" height="16" fill="#9a938a"/>
    <path d="M22 84V44q28-12 56 0v40z" fill="#1f5fa8"/>
    <path d="M29 46v35m7-37v37m7-38v38m7-43v46m7-41v38m7-37v37m7-35v35" stroke="#17477e"/>
    <path d="M18 38v46m64-46v46" stroke="#d4bb88" stroke-width="8"/>
  </svg>`;

interface SampleChat {
  business: 'restaurant' | 'salon' | 'hotel';
  customerIndex: number;
  startMinutesAgo: number;
  messages: [sender: ChatParty, text: string, photoSvg?: string][];
}

const SAMPLE_CHATS: SampleChat[] = [
  {
    business: 'restaurant',
    customerIndex: 3,
    startMinutesAgo: 3000,
    messages: [
      ['customer', "I am in London. Can I order lunch for my mum's birthday in Lekki?"],
      ['branch', 'Of course! Add her address and number, and we will put a card in the bag.'],
    ],
  },
  {
    business: 'restaurant',
    customerIndex: 1,
    startMinutesAgo: 1500,
    messages: [
      ['customer', 'Good afternoon. Do you do trays for 30 people?'],
      ['branch', "Yes ma, with a day's notice."],
    ],
  },
  {
    business: 'restaurant',
    customerIndex: 5,
    startMinutesAgo: 12,
    messages: [
      ['customer', 'It is my first time in Lagos. Is the food very spicy?'],
      ['branch', 'Welcome! We will pack the pepper sauce on the side for you.'],
    ],
  },
  {
    business: 'restaurant',
    customerIndex: 6,
    startMinutesAgo: 8,
    messages: [
      ['customer', 'Hello, how long will my order take?'],
      ['branch', 'It is almost ready. Is there a landmark for the rider?'],
      ['customer', 'It is this blue gate.', GATE_SVG],
      ['customer', 'Please tell him to call when he gets there.'],
    ],
  },
  {
    business: 'salon',
    customerIndex: 4,
    startMinutesAgo: 40,
    messages: [
      ['customer', 'Should I bring my own extensions for knotless braids?'],
      ['branch', 'You can, or buy them here. Four packs are enough.'],
      ['customer', 'Do you have colour 30?'],
    ],
  },
  {
    business: 'hotel',
    customerIndex: 3,
    startMinutesAgo: 25,
    messages: [['customer', 'My flight lands at 23:10. Is a late check-in all right?']],
  },
];

async function addChat(world: World, chat: SampleChat): Promise<void> {
  const { stack, marketplace } = world;
  const merchant = world[chat.business];
  const customer = inTurn(SAMPLE_CUSTOMERS, chat.customerIndex);
  const presentOffsetMs = stack.clock.offsetMs;
  let threadId = '';

  stack.clock.advance(-chat.startMinutesAgo);
  for (const [sender, text, photoSvg] of chat.messages) {
    if (sender === 'customer') {
      const photo = photoSvg && (await sharp(Buffer.from(photoSvg)).png().toBuffer());
      const imageUrl = photo && (await uploadCustomerPhoto(stack.url, photo));
      const message = await sendCustomerMessage(marketplace, {
        branchId: merchant.branchId,
        customer,
        text,
        imageUrl,
      });
      threadId = message.threadId;
    } else {
      const reply = await sendBranchMessage(merchant, threadId, { text });
      await markReadByBranch(merchant, reply);
      await markReadByCustomer(marketplace, reply);
    }
    stack.clock.advance(MINUTES_BETWEEN_MESSAGES);
  }
  stack.clock.offsetMs = presentOffsetMs;
}

const chats: Story = {
  async today(world) {
    for (const chat of SAMPLE_CHATS) await addChat(world, chat);
  },
};
export default chats;
