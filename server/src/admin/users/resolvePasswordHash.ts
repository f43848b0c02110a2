import { hashPassword, verifyPassword } from '../../auth/passwords';
import type { ImportReport } from '../imports/ImportReport';
import { generatePassword } from './generatePassword';

/**
 * Returns the hash that an imported user gets. It is `storedHash` when the row has no password or
 * the same one. A new user without a password gets a generated one, which is added to `report`.
 */
export async function resolvePasswordHash(
  { userId, password }: { userId: string; password: string | null | undefined },
  storedHash: string | undefined,
  report: ImportReport,
): Promise<string> {
  if (storedHash && (!password || (await verifyPassword(storedHash, password)))) return storedHash;
  if (password) return hashPassword(password);

  const generatedPassword = generatePassword();
  report.generatedPasswords.push({ userId, password: generatedPassword });
  return hashPassword(generatedPassword);
}
