import type { Branch, Workplace } from '@rumfa/contract/businesses/schemas';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import type { Dashboard } from '@rumfa/contract/home/endpoints';

/** A Monday at 09:00 in Lagos. */
export const NOW = lagosInstant('2027-03-01', '09:00');

export const WORKPLACE: Workplace = {
  branchId: '00000000-0000-4000-8000-000000000001',
  branchName: 'Lekki Phase 1',
  businessId: '00000000-0000-4000-8000-000000000002',
  businessName: 'Ata Kitchen',
  category: 'restaurant',
  role: 'owner',
};

export const SECOND_WORKPLACE: Workplace = {
  ...WORKPLACE,
  branchId: '00000000-0000-4000-8000-000000000005',
  branchName: 'Ikeja GRA',
};

export const ACCOUNT = {
  user: {
    id: '00000000-0000-4000-8000-000000000003',
    name: 'Ada Obi',
    phone: '+2348030000001',
    email: null,
    createdAt: NOW.toISOString(),
  },
  lastBranchId: WORKPLACE.branchId,
  workplaces: [WORKPLACE],
  invitations: [],
  supportEmail: 'hello@rumfa.test',
};

export const BRANCH: Branch = {
  id: WORKPLACE.branchId,
  businessId: WORKPLACE.businessId,
  name: WORKPLACE.branchName,
  address: '14 Admiralty Way',
  area: 'Lekki Phase 1, Lagos',
  lat: 6.448,
  lng: 3.472,
  phone: '+2348035550100',
  whatsapp: '',
  email: '',
  photos: [],
  hours: Array.from({ length: 7 }, () => ({ open: '08:00', close: '22:00', closed: false })),
  exceptions: [],
  readinessItems: [
    { id: '00000000-0000-4000-8000-000000000004', label: 'Stock checked', required: true },
  ],
  status: 'closed',
  openedAt: null,
  closesAt: null,
  pauseReason: null,
  pausedUntil: null,
  archived: false,
};

export const DASHBOARD: Dashboard = {
  today: { takingsKobo: 18_450_000, netKobo: 17_527_500, sales: 23 },
  orderCounts: { new: 0, preparing: 0, ready: 0, out_for_delivery: 0 },
  waitingOrders: [],
  hasProducts: true,
  lowStock: [],
};
