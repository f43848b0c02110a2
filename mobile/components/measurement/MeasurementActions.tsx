import type { InspectionResult } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { BUTTON_HEIGHT, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

interface MeasurementActionsProps {
  hasOutOfTolerancePoint: boolean;
  onPress: (result: InspectionResult) => void;
}

export function MeasurementActions({
  hasOutOfTolerancePoint,
  onPress,
}: MeasurementActionsProps): ReactElement {
  const { t } = useTranslation(['measurement', 'inspection']);
  const { isShort } = useLayout();

  return (
    <View style={styles.row}>
      {hasOutOfTolerancePoint && (
        <>
          <Button
            label={t('inspection:actions.altered')}
            variant="alterOutline"
            isCompact={isShort}
            onPress={() => onPress('altered')}
            style={styles.sideAction}
          />
          <Button
            label={t('inspection:actions.rejected')}
            variant="dangerOutline"
            isCompact={isShort}
            onPress={() => onPress('rejected')}
            style={styles.sideAction}
          />
        </>
      )}
      <Button
        label={t('saveAsPassed')}
        variant="pass"
        isCompact={isShort}
        onPress={() => onPress('passed')}
        style={styles.mainAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  // Widths follow the labels, so that each stays on one line in every language.
  sideAction: { flexGrow: 1, minWidth: BUTTON_HEIGHT, paddingHorizontal: SPACING.xs },
  mainAction: { flexGrow: 2, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
