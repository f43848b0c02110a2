import { HOUR_MS, MINUTE_MS } from './durations';

export const MAX_CODE_LENGTH = 256;
export const MAX_DEFECT_COUNT = 99;
export const MAX_DEFECTS_PER_RECORD = 50;
export const MAX_MEASUREMENTS_PER_RECORD = 100;
/** Applies to each defect's photos and, separately, to a record's evidence photos. */
export const MAX_PHOTO_COUNT = 5;
export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 40_000_000;
export const MAX_BATCH_SIZE = 100;
export const MAX_REPORT_DAYS = 366;
export const MAX_BUNDLE_QUANTITY = 999;
export const MAX_TARGET_PIECES = 1_000_000;
export const SESSION_DURATION_MS = 12 * HOUR_MS;
/** The server and the offline sign-in both allow this many wrong passwords in each window. */
export const MAX_FAILED_ATTEMPT_COUNT = 10;
export const FAILED_ATTEMPT_WINDOW_MS = 5 * MINUTE_MS;
