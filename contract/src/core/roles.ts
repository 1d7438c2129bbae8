import { z } from 'zod';

export const roleSchema = z.enum(['owner', 'manager', 'staff']);
export type Role = z.infer<typeof roleSchema>;

const EVERYONE: readonly Role[] = ['owner', 'manager', 'staff'];
const MANAGEMENT: readonly Role[] = ['owner', 'manager'];
const OWNER: readonly Role[] = ['owner'];

/** Who may do what. REST, sockets, notifications and the menu all read this table. */
export const PERMISSIONS = {
  branchView: EVERYONE,
  orders: EVERYONE,
  bookings: EVERYONE,
  chat: EVERYONE,
  collect: EVERYONE,
  opening: MANAGEMENT,
  profile: MANAGEMENT,
  catalogue: MANAGEMENT,
  blocks: MANAGEMENT,
  reviews: MANAGEMENT,
  reels: MANAGEMENT,
  revenue: MANAGEMENT,
  deliveryChange: MANAGEMENT,
  refund: MANAGEMENT,
  wallet: OWNER,
  ads: OWNER,
  branches: OWNER,
  staff: OWNER,
};
export type Permission = keyof typeof PERMISSIONS;

export function can(role: Role, permission: Permission): boolean {
  return PERMISSIONS[permission].includes(role);
}
