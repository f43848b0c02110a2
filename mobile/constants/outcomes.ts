import type { IconName } from '@/components/ui/Icon';
import type { Outcome } from '@/utils/outcomes';
import { COLORS, type Tone } from './theme';

interface OutcomeAppearance {
  icon: IconName;
  tone: Extract<Tone, 'pass' | 'alter' | 'reject'>;
  fillColor: string;
  /** Color of text on `fillColor`. */
  contentColor: string;
}

export const OUTCOME_APPEARANCES: Record<Outcome, OutcomeAppearance> = {
  passed: {
    icon: 'checkmark-circle',
    tone: 'pass',
    fillColor: COLORS.pass,
    contentColor: COLORS.textOnDark,
  },
  altered: { icon: 'construct', tone: 'alter', fillColor: COLORS.alter, contentColor: COLORS.text },
  rejected: {
    icon: 'close-circle',
    tone: 'reject',
    fillColor: COLORS.reject,
    contentColor: COLORS.textOnDark,
  },
  repaired: {
    icon: 'checkmark-done-circle',
    tone: 'pass',
    fillColor: COLORS.pass,
    contentColor: COLORS.textOnDark,
  },
};
