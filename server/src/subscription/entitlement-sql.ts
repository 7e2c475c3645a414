/**
 * Returns a condition for the rows of `table` that belong to the caller's installation, user, or the user's other
 * installations. The query's first two parameters must be the principal's `userId` and `installationId`.
 */
export function createOwnedByCallerSql(table: string): string {
  return `(${table}.user_id = $1::uuid OR ${table}.installation_id = ANY(
    ARRAY(SELECT id FROM installations WHERE user_id = $1::uuid OR id = $2::uuid)))`;
}

/**
 * When a row of `entitlements` stops counting. `verify_at` stays at or before `expires_at` until the store has
 * responded at the end of the period. Until then the plan may have renewed, so it is kept, for up to 16 days.
 */
export const ENTITLEMENT_END_SQL = `CASE WHEN verify_at <= expires_at
  THEN expires_at + interval '16 days' ELSE expires_at END`;
