import type { Access } from '@rumfa/contract/core/endpoint';
import type { Role } from '@rumfa/contract/core/roles';

import type { Runtime } from './runtime';

export interface SignedInUser {
  userId: string;
  userName: string;
  sessionId: string;
  codeEnteredAt: Date;
}

export interface BusinessMember extends SignedInUser {
  businessId: string;
  role: Role;
}

export interface BranchMember extends BusinessMember {
  branchId: string;
}

export interface Scope {
  branchId?: string;
  businessId?: string;
}

/** Decides who gets in. Both methods throw a refusal to keep someone out. */
export interface Gatekeeper {
  admit(
    runtime: Runtime,
    access: Access,
    token: string,
    scope: Scope,
  ): Promise<SignedInUser | null>;
  seatsOf(
    runtime: Runtime,
    token: string,
  ): Promise<{ userId: string; seats: { branchId: string; role: Role }[] }>;
}
