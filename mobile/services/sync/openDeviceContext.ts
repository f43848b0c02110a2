import type { AppServices } from '../AppServices';
import { prepareDatabase } from '../database/Database';
import { findDeviceValue, storeDeviceValue } from '../database/deviceValues';
import { clearCredentials } from '../session/credentialStore';
import { ServerClock } from './ServerClock';
import type { DeviceContext } from './syncContext';

export async function openDeviceContext(services: AppServices): Promise<DeviceContext> {
  const database = await prepareDatabase(await services.openDatabase());
  const correction = await database.runRead((sql) => findDeviceValue(sql, 'clockCorrection'));
  const storedDeviceId = await database.runRead((sql) => findDeviceValue(sql, 'deviceId'));
  const deviceId = storedDeviceId ?? services.randomSource.createUuid();

  if (storedDeviceId === null) {
    // The iOS keychain survives a reinstall, so it can hold credentials that predate the database.
    await clearCredentials(services.secureStorage);
    await database.runTransaction((sql) => storeDeviceValue(sql, 'deviceId', deviceId));
  }
  return { ...services, database, deviceId, clock: new ServerClock(correction) };
}
