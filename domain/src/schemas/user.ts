import { z } from 'zod';
import { languageSchema } from './primitives';

const roleSchema = z.enum(['inspector', 'supervisor', 'manager']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: z.string(),
  factoryId: z.string(),
  /** The user ID that is typed at sign-in. */
  displayCode: z.string(),
  name: z.string(),
  role: roleSchema,
  lineIds: z.array(z.string()),
  shiftId: z.string().nullable(),
  locale: languageSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;
