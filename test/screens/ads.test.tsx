import { expect, test } from '@jest/globals';
import { adEndpoints } from '@rumfa/contract/ads/endpoints';
import type { AnswerOf } from '@rumfa/contract/core/endpoint';
import { serviceEndpoints } from '@rumfa/contract/services/endpoints';
import { DEFAULT_SERVICE_FIELDS } from '@rumfa/contract/services/schemas';
import { fireEvent, screen } from '@testing-library/react-native';

import { createWorkplacePorts, pressControl, renderApp } from './support/render-app';
import { NOW, WORKPLACE } from './support/workplace-fixtures';

const SERVICE = {
  ...DEFAULT_SERVICE_FIELDS,
  id: 'service-id',
  branchId: WORKPLACE.branchId,
  name: 'Braids',
  priceKobo: 800_000,
};

const CAMPAIGN: AnswerOf<typeof adEndpoints.campaignDetail> = {
  id: '00000000-0000-4000-8000-000000000081',
  branchId: WORKPLACE.branchId,
  targetType: 'service',
  targetId: SERVICE.id,
  target: {
    type: 'service',
    id: SERVICE.id,
    name: SERVICE.name,
    imageUrl: null,
    availability: 'available',
  },
  dailyBudgetKobo: 100_000,
  radiusKm: 5,
  startDate: '2027-02-27',
  endDate: '2027-03-05',
  status: 'active',
  spendKobo: 100_000,
  impressions: 1500,
  reach: 1204,
  days: [{ date: '2027-02-27', spendKobo: 100_000, impressions: 1500 }],
  createdAt: NOW.toISOString(),
};

async function renderAds(url: string, overrides: Partial<typeof CAMPAIGN> = {}) {
  const ports = createWorkplacePorts({ category: 'salon' });
  const campaign = { ...CAMPAIGN, ...overrides };
  ports.backend.setResponse(serviceEndpoints.serviceList, { items: [SERVICE], nextCursor: null });
  ports.backend.setResponse(adEndpoints.campaignList, { items: [campaign], nextCursor: null });
  ports.backend.setResponse(adEndpoints.campaignDetail, campaign);
  ports.backend.setResponse(adEndpoints.campaignUpdate, campaign);
  await renderApp(url, ports);
  return ports;
}

test('a campaign opens from the list with its reach', async () => {
  await renderAds('/ads');
  await pressControl(/Braids/);

  expect(await screen.findByLabelText('Reach: 1,204')).toBeOnTheScreen();
});

test('a campaign explains that an unavailable target is not shown', async () => {
  await renderAds(`/ads/${CAMPAIGN.id}`, {
    target: { ...CAMPAIGN.target, availability: 'unavailable' },
  });

  expect(
    await screen.findByText(/does not show while the service is unavailable/),
  ).toBeOnTheScreen();
});

test('the budget slider updates the maximum cost', async () => {
  await renderAds('/ads/new');
  await pressControl(/Braids/);
  fireEvent(screen.getByLabelText('Daily budget'), 'valueChange', 300_000);

  expect(screen.getByText('₦21,000.00')).toBeOnTheScreen();
});

test('Back in the editor returns to the previous step', async () => {
  await renderAds('/ads');
  await pressControl('New ad');
  await pressControl(/₦8,000.00/);
  await pressControl('Back');

  expect(screen.getByText('What will you promote?')).toBeOnTheScreen();
});

test('an edited draft whose first day has passed moves to today and keeps its length', async () => {
  const ports = await renderAds(`/ads/${CAMPAIGN.id}/edit`, { status: 'draft' });
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await pressControl('Next');
  await pressControl('Save draft');

  expect(ports.backend.getRequests(adEndpoints.campaignUpdate)).toMatchObject([
    { body: { status: 'draft', startDate: '2027-03-01', endDate: '2027-03-07' } },
  ]);
});

test('starting an ad that an earlier attempt saved as a draft says so', async () => {
  const ports = await renderAds('/ads/new');
  ports.backend.setResponse(adEndpoints.campaignCreate, ({ body }) => ({
    ...CAMPAIGN,
    ...body,
    status: 'draft',
  }));
  await pressControl(/Braids/);
  for (let stepIndex = 1; stepIndex < 4; stepIndex += 1) await pressControl('Next');
  await pressControl('Start ad');

  expect(screen.getByText(/This ad was already saved/)).toBeOnTheScreen();
});

test("a draft's first step names what it promotes", async () => {
  await renderAds(`/ads/${CAMPAIGN.id}/edit`, { status: 'draft' });

  expect(await screen.findByText(/^You chose Braids/)).toBeOnTheScreen();
});
