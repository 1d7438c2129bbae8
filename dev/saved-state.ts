import { openDatabase, openPool } from '@rumfa/server/platform/database';
import { sql } from 'kysely';

import type { Stack } from './stack';
import type { CourierFleet } from './stand-ins/courier/fleet';

interface SavedState {
  clockOffsetMs: number;
  paystack: Stack['paystack']['account']['records'];
  tripsByCourierId: Record<string, CourierFleet['tripsByReference']>;
}

const CREATE_STATE_TABLE = sql`
  create table if not exists dev_state (only_row boolean primary key, state jsonb)`;

/** Empty until sample data has been added in full. */
export async function readSavedState(databaseUrl: string): Promise<SavedState | undefined> {
  const db = openDatabase(openPool(databaseUrl, 1, console));
  await CREATE_STATE_TABLE.execute(db);
  const [saved] = (await sql<{ state: SavedState }>`select state from dev_state`.execute(db)).rows;
  await db.destroy();
  return saved?.state;
}

export function restoreState({ clock, paystack, couriers }: Stack, saved: SavedState): void {
  clock.offsetMs = saved.clockOffsetMs;
  paystack.account.records = saved.paystack;
  for (const [courierId, { fleet }] of Object.entries(couriers))
    fleet.tripsByReference = saved.tripsByCourierId[courierId] ?? {};
}

/** The stand-ins' memory is kept in the dev database, so that the two always agree. */
export async function saveState({ server, clock, paystack, couriers }: Stack): Promise<void> {
  const state: SavedState = {
    clockOffsetMs: clock.offsetMs,
    paystack: paystack.account.records,
    tripsByCourierId: Object.fromEntries(
      Object.entries(couriers).map(([courierId, { fleet }]) => [courierId, fleet.tripsByReference]),
    ),
  };
  await CREATE_STATE_TABLE.execute(server.runtime.db);
  await sql`
    insert into dev_state values (true, ${JSON.stringify(state)})
    on conflict (only_row) do update set state = excluded.state
    where dev_state.state <> excluded.state`.execute(server.runtime.db);
}
