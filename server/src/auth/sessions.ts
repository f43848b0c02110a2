import { createHash, randomBytes } from 'node:crypto';
import { SESSION_DURATION_MS, type InspectionType, type User } from '@topstitch/domain';
import { sql } from 'kysely';
import type { Database } from '../database/createDatabase';
import { preparedMarker } from '../database/preparedStatements';

export interface Session {
  tokenHash: string;
  user: User;
  factory: {
    id: string;
    timeZone: string;
    inspectionTypes: InspectionType[];
    catalogVersion: number;
  };
  syncEpoch: string;
  deviceId: string | null;
  lastContactAt: string | null;
  /** The users whose records this session may upload. */
  allowedInspectorIds: string[];
}

type SessionRow = Omit<Session, 'allowedInspectorIds'> & { deviceInspectorIds: string[] };

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function createSession(
  database: Database,
  { userId, deviceId, now }: { userId: string; deviceId: string | null; now: Date },
): Promise<{ token: string; expiresAt: string }> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now.getTime() + SESSION_DURATION_MS).toISOString();
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, deviceId, expiresAt })
    .execute();
  return { token, expiresAt };
}

/** Returns the sessions among `tokenHashes` that are valid at `now`. */
export async function findSessions(
  database: Database,
  tokenHashes: string[],
  now: Date,
): Promise<Session[]> {
  const { rows } = await sql<SessionRow>`
    ${preparedMarker}
    select
      sessions.token_hash,
      sessions.device_id,
      devices.last_contact_at,
      (select sync_epoch from server_state) as sync_epoch,
      json_build_object(
        'id', users.id, 'factoryId', users.factory_id, 'displayCode', users.display_code,
        'name', users.name, 'role', users.role, 'lineIds', users.line_ids,
        'shiftId', users.shift_id, 'locale', users.locale
      ) as user,
      json_build_object(
        'id', factories.id, 'timeZone', factories.time_zone,
        'inspectionTypes', factories.inspection_types, 'catalogVersion', factories.catalog_version
      ) as factory,
      array(
        select inspector_id from device_inspectors
        where factory_id = users.factory_id and device_id = sessions.device_id
      ) as device_inspector_ids
    from sessions
    join users on users.id = sessions.user_id
    join factories on factories.id = users.factory_id
    left join devices on (devices.factory_id, devices.id) = (users.factory_id, sessions.device_id)
    where sessions.token_hash = any(${tokenHashes})
      and sessions.expires_at > ${now.toISOString()}
      and not users.is_disabled
      and not users.is_archived
  `.execute(database);

  return rows.map(({ deviceInspectorIds, ...session }) => ({
    ...session,
    allowedInspectorIds:
      session.user.role === 'manager'
        ? deviceInspectorIds
        : [session.user.id, ...deviceInspectorIds],
  }));
}

export async function findSession(
  database: Database,
  token: string,
  now: Date,
): Promise<Session | undefined> {
  const [session] = await findSessions(database, [hashToken(token)], now);
  return session;
}

export async function endSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

/** Works from any process: each server instance then disconnects the sockets of these sessions. */
export async function endUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteExpiredSessions(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', now.toISOString())
    .execute();
}
