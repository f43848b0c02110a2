import { SPACING } from '@/constants/theme';
import { useLayout } from './useLayout';

const REGULAR_STYLE = { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg };
const NARROW_STYLE = { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md };

/** Returns the padding and gap of a screen's column of cards, for a list's content container. */
export function useContentStyle(): { flexGrow: number; gap: number; padding: number } {
  return useLayout().isNarrow ? NARROW_STYLE : REGULAR_STYLE;
}
