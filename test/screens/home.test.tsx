import { expect, jest, test } from '@jest/globals';
import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { accessChanged } from '@rumfa/contract/core/events';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { type Dashboard, homeEndpoints } from '@rumfa/contract/home/endpoints';
import { catalogueEndpoints } from '@rumfa/contract/products/catalogue-endpoints';
import { reportEndpoints } from '@rumfa/contract/reports/endpoints';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { showToast } from '@/lib/toast';

import {
  advanceTimers,
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  renderApp,
} from './support/render-app';
import {
  ACCOUNT,
  BRANCH,
  DASHBOARD,
  SECOND_WORKPLACE,
  WORKPLACE,
} from './support/workplace-fixtures';

const MANAGER_WORKPLACE: Workplace = { ...WORKPLACE, role: 'manager' };
const STAFF_WORKPLACE: Workplace = { ...WORKPLACE, role: 'staff' };

async function renderHome({
  workplaces = [WORKPLACE],
  dashboard = {} as Partial<Dashboard>,
  hasServices = false,
} = {}) {
  const ports = createWorkplacePorts();
  ports.backend.setResponse(businessEndpoints.accountDetail, { ...ACCOUNT, workplaces });
  ports.backend.setResponse(homeEndpoints.dashboard, { ...DASHBOARD, ...dashboard });
  ports.backend.setResponse(bookingEndpoints.bookingSummary, {
    hasServices,
    todayCount: 0,
    pendingCount: 0,
    overdueCount: 0,
  });
  return { ports, ...(await renderApp('/', ports)) };
}

async function changeWorkplaces(ports, workplaces: Workplace[]) {
  ports.backend.setResponse(businessEndpoints.accountDetail, { ...ACCOUNT, workplaces });
  await emitSocketEvent(ports, accessChanged, {});
}

test('next steps come first while the branch has nothing to sell', async () => {
  await renderHome({ dashboard: { hasProducts: false } });

  expect(screen.getAllByText(/^(Next steps|Today's revenue)$/)[0]).toHaveTextContent('Next steps');
});

test("a branch without products copies another branch's products", async () => {
  const { ports } = await renderHome({
    workplaces: [WORKPLACE, SECOND_WORKPLACE],
    dashboard: { hasProducts: false },
  });
  await pressControl(/Copy from another branch/);
  await pressControl('Copy products');

  expect(ports.backend.getRequests(catalogueEndpoints.catalogueCopy)).toEqual([
    { branchId: SECOND_WORKPLACE.branchId, body: { targetBranchId: WORKPLACE.branchId } },
  ]);
});

test('Home links to the orders in preparation', async () => {
  const { getPathnameWithParams } = await renderHome({
    dashboard: { orderCounts: { ...DASHBOARD.orderCounts, preparing: 2 } },
  });
  await pressControl(/2 orders in preparation/);

  expect(getPathnameWithParams()).toBe('/orders?tab=preparing');
});

test("the details of today's revenue open on today", async () => {
  const { ports } = await renderHome();
  await pressControl('Revenue details');

  expect(ports.backend.getRequests(reportEndpoints.branchRevenue)).toMatchObject([
    { query: { period: 'day', date: '2027-03-01' } },
  ]);
});

test('a closed branch with services says that bookings continue', async () => {
  await renderHome({ hasServices: true });

  expect(screen.getByText(/Bookings still come in/)).toBeOnTheScreen();
});

test.each([
  ['2027-03-01', '22:00', 'Taking orders until 22:00'],
  ['2027-03-02', '00:00', 'Taking orders until midnight'],
  ['2027-03-02', '03:00', 'Taking orders until 03:00 tomorrow'],
])('a branch that closes on %s at %s says "%s"', async (date, time, expectedText) => {
  const ports = createWorkplacePorts();
  ports.backend.setResponse(businessEndpoints.branchDetail, {
    ...BRANCH,
    status: 'open',
    closesAt: lagosInstant(date, time).toISOString(),
  });
  await renderApp('/', ports, { now: lagosInstant('2027-03-01', '03:05') });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a branch that is past its closing time reopens from the switch', async () => {
  const ports = createWorkplacePorts();
  ports.backend.setResponse(businessEndpoints.branchDetail, {
    ...BRANCH,
    status: 'open',
    closesAt: lagosInstant('2027-02-28', '22:00').toISOString(),
  });
  const { getPathname } = await renderApp('/', ports);
  await pressControl('Open for orders', 'switch');

  expect(getPathname()).toBe('/readiness');
});

test('staff of a closed branch are told who opens it', async () => {
  await renderHome({ workplaces: [STAFF_WORKPLACE] });

  expect(screen.getByText('Ask a manager to open for orders')).toBeOnTheScreen();
});

test('the readiness check shows the closing time and links to the opening hours', async () => {
  const { getPathname } = await renderApp('/readiness', createWorkplacePorts());
  await pressControl(/Closes: 22:00/);

  expect(getPathname()).toBe('/profile/hours');
});

test('the branch switcher lets the owner add a branch', async () => {
  const { getPathname } = await renderHome();
  await pressControl(/^Branch:/);
  await pressControl('Add a branch');

  expect(getPathname()).toBe('/branches/new');
});

test('"Collect a payment" in the menu opens the amount form', async () => {
  const { getPathname } = await renderApp('/more', createWorkplacePorts());
  await pressControl(/Collect a payment/);

  expect(getPathname()).toBe('/collections/new');
});

test('the menu starts an e-mail to the operator', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/more', createWorkplacePorts());
  await pressControl(/E-mail Rumfa support/);

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`mailto:${ACCOUNT.supportEmail}`));
});

test('a role change is announced', async () => {
  const { ports } = await renderHome({ workplaces: [MANAGER_WORKPLACE] });
  await changeWorkplaces(ports, [STAFF_WORKPLACE]);

  expect(screen.getByText('Your role is now Staff at Lekki Phase 1.')).toBeOnTheScreen();
});

test('a role change closes the pushed pages', async () => {
  const { ports, getPathname } = await renderHome({ workplaces: [MANAGER_WORKPLACE] });
  await pressControl('Revenue details');
  await changeWorkplaces(ports, [STAFF_WORKPLACE]);

  expect(getPathname()).toBe('/');
});

test('a removed member is told why the business disappeared', async () => {
  const { ports } = await renderHome({ workplaces: [STAFF_WORKPLACE] });
  await changeWorkplaces(ports, []);

  expect(screen.getByText(/You no longer have access to Ata Kitchen/)).toBeOnTheScreen();
});

test('opening a sheet does not extend a toast', async () => {
  await renderHome();
  await act(() => showToast('good', 'Jollof is saved.'));
  await advanceTimers(1500);
  await pressControl(/^Branch:/);
  expect(screen.getByText('Jollof is saved.')).toBeOnTheScreen();

  await advanceTimers(1500);
  expect(screen.queryByText('Jollof is saved.')).not.toBeOnTheScreen();
});
