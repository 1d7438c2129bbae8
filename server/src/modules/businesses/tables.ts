import type { Timetable } from '@rumfa/contract/businesses/hours';
import type { Branch, Category, ReadinessItem } from '@rumfa/contract/businesses/schemas';
import type { Role } from '@rumfa/contract/core/roles';
import type { Generated, Selectable } from 'kysely';

import type { Json, Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    businesses: {
      id: string;
      ownerId: string | null;
      name: string;
      category: Category;
      description: string;
      logoUrl: string | null;
      qrSlug: string;
      closedAt: Date | null;
      eraseAt: Date | null;
      createdAt: Date;
    };
    branches: {
      id: string;
      businessId: string;
      name: string;
      address: string;
      area: string;
      lat: number;
      lng: number;
      phone: string;
      whatsapp: Generated<string>;
      email: Generated<string>;
      photos: Generated<string[]>;
      hours: Json<Timetable['hours']>;
      exceptions: Json<Timetable['exceptions']>;
      readinessItems: Json<ReadinessItem[]>;
      status: Generated<Branch['status']>;
      openedAt: Date | null;
      closesAt: Date | null;
      pauseReason: Branch['pauseReason'];
      pausedUntil: Date | null;
      archived: Generated<boolean>;
      createdAt: Date;
    };
    memberships: {
      id: string;
      userId: string;
      businessId: string;
      branchId: string | null;
      role: Role;
      createdAt: Date;
    };
  }
}

export type BusinessRow = Selectable<Tables['businesses']>;
export type BranchRow = Selectable<Tables['branches']>;
