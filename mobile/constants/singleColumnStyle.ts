import { MAX_COLUMN_WIDTH, SPACING } from './theme';

/** Centers a padded content container on a tablet, in line with the screen's footer. */
export const SINGLE_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH + 2 * SPACING.lg,
  alignSelf: 'center',
} as const;
