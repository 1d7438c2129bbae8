import { id } from '@rumfa/contract/core/fields';
import { notFound, refusal } from '@rumfa/contract/core/refusal';
import { can, type Permission, type Role } from '@rumfa/contract/core/roles';
import { sql } from 'kysely';

import type { BusinessMember, Gatekeeper, Scope, SignedInUser } from '../../platform/callers';
import { type Placeholders, precompile } from '../../platform/precompile';
import type { Runtime } from '../../platform/runtime';
import { digest, sameSecret } from '../../platform/secrets';
import { renewIfAging } from '../identity/sessions';
import { listWorkplaces } from './queries';

interface Standing extends SignedInUser {
  expiresAt: Date;
  branchId: string | null;
  archived: boolean | null;
  businessId: string | null;
  role: Role | null;
  memberOfBranchId: string | null;
}

const idOrNull = (given?: string): string | null => (given && id.safeParse(given).data) || null;

interface StandingParams {
  tokenHash: string;
  branchId: string | null;
  businessId: string | null;
  now: Date;
}

const standingQuery = precompile(
  (_db, { tokenHash, branchId, businessId, now }: Placeholders<StandingParams>) => sql<Standing>`
    select sessions.id as session_id, sessions.user_id, sessions.code_entered_at, sessions.expires_at,
      users.name as user_name, branches.id as branch_id, branches.archived,
      memberships.business_id, memberships.role, memberships.branch_id as member_of_branch_id
    from sessions
    join users on users.id = sessions.user_id
    left join branches on branches.id = ${branchId}
    left join memberships on memberships.user_id = users.id
      and memberships.business_id = coalesce(branches.business_id, ${businessId})
    where sessions.token_hash = ${tokenHash} and sessions.expires_at > ${now}
    order by memberships.role = 'owner' desc, memberships.branch_id = branches.id desc
    limit 1`,
);

/** The session with the membership that best fits the scope, in the one query that every call pays. */
async function readStanding(runtime: Runtime, token: string, scope: Scope): Promise<Standing> {
  const standing = await standingQuery.executeTakeFirst(runtime, {
    tokenHash: digest(token),
    branchId: idOrNull(scope.branchId),
    businessId: idOrNull(scope.businessId),
    now: runtime.now(),
  });
  if (!standing) throw refusal('signed_out', 'Your session has ended. Sign in again.');
  await renewIfAging(runtime, standing.sessionId, standing.expiresAt);
  return standing;
}

function requirePermission(
  standing: Standing,
  permission: Permission,
  scope: Scope,
): BusinessMember {
  const { businessId, role, branchId, memberOfBranchId, archived } = standing;
  if (!businessId || !role) throw notFound(scope.branchId ? 'branch' : 'business');
  if (role !== 'owner' && branchId && (memberOfBranchId !== branchId || archived)) {
    throw refusal('not_allowed', 'You do not work in that branch.');
  }
  if (!can(role, permission)) {
    const who = can('manager', permission) ? 'a manager or the owner' : 'the owner';
    throw refusal('not_allowed', `Only ${who} can do this.`);
  }
  return { ...standing, businessId, role };
}

export const gatekeeper: Gatekeeper = {
  async admit(runtime, access, token, { businessId, branchId }) {
    if (access === 'public') return null;
    if (access === 'marketplace') {
      if (sameSecret(token, runtime.settings.MARKETPLACE_API_KEY)) return null;
      throw refusal('signed_out', 'This needs the marketplace key.');
    }
    if (access === 'user') return readStanding(runtime, token, {});
    const scope = businessId ? { businessId } : { branchId };
    return requirePermission(await readStanding(runtime, token, scope), access, scope);
  },
  async seatsOf(runtime, token) {
    const { userId } = await readStanding(runtime, token, {});
    return { userId, seats: await listWorkplaces(runtime, userId) };
  },
};
