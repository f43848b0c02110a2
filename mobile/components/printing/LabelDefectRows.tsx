import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import type { DefectText } from '@/services/printing/label/labelContent';
import type { LabelLayout } from '@/services/printing/label/labelLayout';
import { LabelLine } from './LabelLine';

const GAP_DOTS = 6;

interface LabelDefectRowsProps {
  defects: DefectText[];
  layout: LabelLayout;
  pointsPerDot: number;
}

/** As many defects as fit. The last row counts those that do not. */
export function LabelDefectRows({
  defects,
  layout,
  pointsPerDot,
}: LabelDefectRowsProps): ReactElement {
  const { t } = useTranslation('printing');
  const visibleDefects = defects.slice(0, layout.defectRowCount);
  const hiddenCount = defects.length - visibleDefects.length;
  const lineProps = { metrics: layout.text.defect, pointsPerDot };
  const gap = GAP_DOTS * pointsPerDot;

  return (
    <View style={styles.list}>
      {visibleDefects.map(({ count, name, location }, index) => (
        <View key={index} style={[styles.row, { gap }]}>
          <LabelLine {...lineProps} kind="figure" weight="bold" isShrinkDisabled>
            {t('label.defectCount', { defectCount: count })}
          </LabelLine>
          <View style={[styles.names, { gap }]}>
            <LabelLine {...lineProps}>{name}</LabelLine>
            <LabelLine {...lineProps}>{location}</LabelLine>
          </View>
          {hiddenCount > 0 && index === visibleDefects.length - 1 && (
            <View style={[styles.hiddenCount, { paddingHorizontal: gap, borderRadius: gap }]}>
              <LabelLine
                metrics={layout.text.hiddenCount}
                pointsPerDot={pointsPerDot}
                kind="figure"
                weight="bold"
                isInverted
              >
                {t('label.hiddenDefects', { hiddenCount })}
              </LabelLine>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { flexDirection: 'row' },
  names: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  hiddenCount: { alignSelf: 'center', backgroundColor: COLORS.black },
});
