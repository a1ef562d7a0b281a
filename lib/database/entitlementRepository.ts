import type { Entitlement } from '@/lib/domain/billing/subscription';
import type { SqlConnection } from '@/lib/ports/database';

import { insertRows } from './statements';

type EntitlementRow = {
  id: 1;
  is_active: number;
  period_type: Entitlement['periodType'];
  expires_at: string | null;
  is_expiry_estimated: number;
  will_renew: number;
  last_checked_at: string;
};

export async function findEntitlement(connection: SqlConnection): Promise<Entitlement | null> {
  const [row] = await connection.query<EntitlementRow>('SELECT * FROM entitlement');
  if (!row) return null;
  return {
    active: row.is_active === 1,
    periodType: row.period_type,
    expiresAt: row.expires_at,
    isExpiryEstimated: row.is_expiry_estimated === 1,
    willRenew: row.will_renew === 1,
    lastCheckedAt: row.last_checked_at,
  };
}

export function replaceEntitlement(
  connection: SqlConnection,
  entitlement: Entitlement
): Promise<void> {
  const row: EntitlementRow = {
    id: 1,
    is_active: Number(entitlement.active),
    period_type: entitlement.periodType,
    expires_at: entitlement.expiresAt,
    is_expiry_estimated: Number(entitlement.isExpiryEstimated),
    will_renew: Number(entitlement.willRenew),
    last_checked_at: entitlement.lastCheckedAt,
  };
  return insertRows(connection, 'entitlement', [row], 'REPLACE');
}
