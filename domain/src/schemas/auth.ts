import { z } from 'zod';
import { shortTextSchema, timestampSchema } from './primitives';
import { referenceDataSchema } from './referenceData';
import { userSchema } from './user';

/** `factoryCode` and `userId` are matched by `getCodeKey`. */
export const loginRequestSchema = z.object({
  factoryCode: shortTextSchema,
  userId: shortTextSchema,
  password: shortTextSchema,
  deviceId: shortTextSchema.nullish(),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const loginResponseSchema = z.object({
  token: z.string(),
  expiresAt: timestampSchema,
  user: userSchema,
  referenceData: referenceDataSchema,
});
export type LoginResponse = z.infer<typeof loginResponseSchema>;
