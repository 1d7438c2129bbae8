import { type RawBuilder, sql } from 'kysely';

/** Without `branchId`, every branch of the business. */
export interface ReportScope {
  businessId: string;
  branchId?: string;
}

/** A condition for any roll-up table. */
export function matchScope({ businessId, branchId }: ReportScope): RawBuilder<boolean> {
  return branchId
    ? sql`(business_id = ${businessId} and branch_id = ${branchId})`
    : sql`business_id = ${businessId}`;
}
