import type { SqlConnection } from '../device/types';
import { selectFirstBody } from './selectRows';

export interface ClockCorrection {
  /** Server time minus device time. */
  offsetMs: number;
  /** Server time of the last contact. */
  lastContactMs: number;
}

interface DeviceValues {
  deviceId: string;
  clockCorrection: ClockCorrection;
}

export function findDeviceValue<Key extends keyof DeviceValues>(
  sql: SqlConnection,
  key: Key,
): Promise<DeviceValues[Key] | null> {
  return selectFirstBody(sql, 'SELECT body FROM device_values WHERE key = ?', [key]);
}

export async function storeDeviceValue<Key extends keyof DeviceValues>(
  sql: SqlConnection,
  key: Key,
  value: DeviceValues[Key],
): Promise<void> {
  await sql.runAsync('REPLACE INTO device_values VALUES (?, ?)', [key, JSON.stringify(value)]);
}
