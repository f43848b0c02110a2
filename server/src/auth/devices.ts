import type { User } from '@topstitch/domain';
import type { Database } from '../database/createDatabase';
import type { Session } from './sessions';

const CONTACT_PRECISION_MS = 60_000;

export async function recordDeviceSignIn(
  database: Database,
  user: Pick<User, 'id' | 'factoryId' | 'role'>,
  deviceId: string,
  now: Date,
): Promise<void> {
  const { factoryId } = user;
  const signIn = { userId: user.id, lastContactAt: now.toISOString(), signedOutAt: null };
  await database
    .insertInto('devices')
    .values({ factoryId, id: deviceId, ...signIn })
    .onConflict((conflict) => conflict.columns(['factoryId', 'id']).doUpdateSet(signIn))
    .execute();

  if (user.role === 'manager') return;
  await database
    .insertInto('deviceInspectors')
    .values({ factoryId, deviceId, inspectorId: user.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function recordDeviceContact(
  database: Database,
  { factory, deviceId, lastContactAt }: Session,
  now: Date,
): Promise<void> {
  if (deviceId === null || lastContactAt === null) return;
  if (now.getTime() - Date.parse(lastContactAt) < CONTACT_PRECISION_MS) return;
  await database
    .updateTable('devices')
    .set({ lastContactAt: now.toISOString() })
    .where('factoryId', '=', factory.id)
    .where('id', '=', deviceId)
    .execute();
}

/** Does nothing when another user has signed in on the device since. */
export async function recordDeviceSignOut(
  database: Database,
  { user, deviceId }: Session,
  now: Date,
): Promise<void> {
  if (deviceId === null) return;
  await database
    .updateTable('devices')
    .set({ signedOutAt: now.toISOString() })
    .where('factoryId', '=', user.factoryId)
    .where('id', '=', deviceId)
    .where('userId', '=', user.id)
    .execute();
}
