import { z } from 'zod';
import { MAX_CODE_LENGTH } from '../limits';

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
/** A production date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date({ error: 'must be a date as YYYY-MM-DD', abort: true });
/** A wall-clock time in the factory's time zone, `HH:mm`. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/, 'must be a decimal string');

/** A code or name from a client. PostgreSQL cannot store NUL or an unpaired surrogate. */
export const shortTextSchema = z
  .string()
  .min(1, 'must not be empty')
  .max(MAX_CODE_LENGTH, `must have at most ${MAX_CODE_LENGTH} characters`)
  .refine(
    (text) => !/[\0\uD800-\uDFFF]/u.test(text),
    'must not contain NUL or an unpaired surrogate',
  );

export const LANGUAGES = ['en', 'ar', 'bn', 'my', 'zh', 'he', 'id', 'tr', 'vi'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** The factory's own translations of a name, by language. */
export const translationsSchema = z.partialRecord(languageSchema, z.string());
export type Translations = z.infer<typeof translationsSchema>;

export const inspectionTypeSchema = z.enum(['inline', 'endline']);
export type InspectionType = z.infer<typeof inspectionTypeSchema>;

export const inspectionResultSchema = z.enum(['passed', 'altered', 'rejected']);
export type InspectionResult = z.infer<typeof inspectionResultSchema>;
