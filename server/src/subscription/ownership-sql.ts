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
