import type { InspectionType, Language, Role } from '@topstitch/domain';
import type { Generated } from 'kysely';
import type { ArchivableColumns, FactoryOwnedColumns } from './referenceTables';

interface UsersTable extends ArchivableColumns {
  displayCode: string;
  /** `getCodeKey(displayCode)`. Unique among the users that are not archived. */
  codeKey: string;
  name: string;
  role: Role;
  passwordHash: string;
  lineIds: Generated<string[]>;
  shiftId: string | null;
  locale: Language | null;
  isDisabled: Generated<boolean>;
}

interface SessionsTable {
  tokenHash: string;
  userId: string;
  deviceId: string | null;
  expiresAt: string;
}

interface LoginAttemptsTable {
  accountHash: string;
  attemptCount: number;
  expiresAt: string;
}

interface DevicesTable extends FactoryOwnedColumns {
  /** The user who signed in last. */
  userId: string;
  /** Accurate to one minute. */
  lastContactAt: string;
  /** Null while a user is signed in. */
  signedOutAt: string | null;
  /** This and the following columns describe the latest inspection that the device uploaded. */
  lastRecordAt: string | null;
  lineId: string | null;
  shiftId: string | null;
  productionDate: string | null;
  type: InspectionType | null;
  inspectorId: string | null;
}

/** The users who have signed in on a device with a role that creates records. */
interface DeviceInspectorsTable {
  factoryId: string;
  deviceId: string;
  inspectorId: string;
}

export interface AccountTables {
  users: UsersTable;
  sessions: SessionsTable;
  loginAttempts: LoginAttemptsTable;
  devices: DevicesTable;
  deviceInspectors: DeviceInspectorsTable;
}
