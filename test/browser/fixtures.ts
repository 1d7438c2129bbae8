import { test as baseTest, expect, type Page } from '@playwright/test';
import { addressOf, type Contact } from '@rumfa/contract/core/contact';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { PREVIEW_EXPORT_DIRECTORY } from '@rumfa/dev/expo';
import { type Stack, startScratchStack } from '@rumfa/dev/stack';
import { type PhoneNetwork, startPhoneNetwork } from '@rumfa/dev/stand-ins/phone-network';

/** A Monday at 09:00 in Lagos. The server's clock starts here in every test and keeps running. */
const START_TIME = lagosInstant('2027-03-01', '09:00');

interface TestFixtures {
  network: PhoneNetwork;
  /** Signs in through the sign-in pages with a real code, and waits for Home. */
  signInAs(person: { contact: Contact }): Promise<void>;
}

export async function submitSignInCode(page: Page, stack: Pick<Stack, 'inbox'>, contact: Contact) {
  await page.goto('/');
  if ('email' in contact) await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByRole('textbox').fill(addressOf(contact));
  await getButton(page, 'Send code').click();
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });
  await codeInput.waitFor();
  await codeInput.fill(stack.inbox.latestCode(addressOf(contact)));
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the pages that are mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** `name` matches the start of the label, which may end in a count. */
export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}\\b`) }).click();
}

export const test = baseTest.extend<TestFixtures, { stack: Stack }>({
  stack: [
    async ({}, provide) => {
      const stack = await startScratchStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  async network({ stack }, provide) {
    stack.clock.set(START_TIME);
    stack.paystack.outage = 'none';
    const network = await startPhoneNetwork({
      apiUrl: stack.url,
      app: { directory: PREVIEW_EXPORT_DIRECTORY },
    });
    await provide(network);
    await network.stop();
  },

  baseURL: ({ network }, provide) => provide(network.url),

  async page({ page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  async signInAs({ page, stack }, provide) {
    await provide(async ({ contact }) => {
      await submitSignInCode(page, stack, contact);
      await page.getByRole('heading', { name: 'Needs you' }).waitFor();
    });
  },
});
