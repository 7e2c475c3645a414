/** SQL expressions for the caller or for a spot's owner. Either can evaluate to null. */
export interface OwnerSql {
  userId: string;
  installationId: string;
}

/** For a query whose first two parameters are a principal's `userId` and `installationId`. */
export const PRINCIPAL_SQL: OwnerSql = { userId: '$1::uuid', installationId: '$2::uuid' };

/** Returns a condition for the rows of `table` that belong to the installation, the user or the user's other installations. */
export function createOwnedBySql(table: string, { userId, installationId }: OwnerSql): string {
  return `(${table}.user_id = ${userId} OR ${table}.installation_id = ANY(
    ARRAY(SELECT id FROM installations WHERE user_id = ${userId} OR id = ${installationId})))`;
}

/**
 * When a row of `entitlements` stops counting. `verify_at` stays at or before `expires_at` until the store has
 * responded at the end of the period. Until then the plan may have renewed, so it is kept, for up to 16 days.
 */
export const ENTITLEMENT_END_SQL = `CASE WHEN verify_at <= expires_at
  THEN expires_at + interval '16 days' ELSE expires_at END`;

/** Returns a condition that is true while the owner has an active plan at the time `nowSql`. */
export function createHasPlanSql(owner: OwnerSql, nowSql: string): string {
  return `EXISTS (SELECT FROM entitlements
    WHERE ${ENTITLEMENT_END_SQL} > ${nowSql} AND ${createOwnedBySql('entitlements', owner)})`;
}
