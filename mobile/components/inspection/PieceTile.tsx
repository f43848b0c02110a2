import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { OUTCOME_APPEARANCES } from '@/constants/outcomes';
import { COLORS, RADIUS, SPACING, TONES } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Outcome } from '@/utils/outcomes';

export const PIECE_COLUMN_COUNT = 5;

interface PieceTileProps {
  pieceNumber: number;
  outcome: Outcome | null;
  isCurrent: boolean;
  onPress: () => void;
}

export function PieceTile({
  pieceNumber,
  outcome,
  isCurrent,
  onPress,
}: PieceTileProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const { joinDetails } = useFormatters();
  const appearance = outcome && OUTCOME_APPEARANCES[outcome];
  const { text, background } = TONES[appearance?.tone ?? 'neutral'];

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={joinDetails(
          t('picker.piece', { number: pieceNumber }),
          outcome && t(`common:outcomes.${outcome}`),
        )}
        onPress={onPress}
        style={[
          styles.tile,
          { backgroundColor: background, borderColor: isCurrent ? COLORS.accent : background },
        ]}
      >
        {appearance && <Icon name={appearance.icon} size={14} color={text} />}
        <AppText kind="figure" weight="semibold" color={text}>
          {pieceNumber}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: `${100 / PIECE_COLUMN_COUNT}%`, padding: SPACING.xs },
  tile: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});
