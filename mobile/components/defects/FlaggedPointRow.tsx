import { formatDeviation, formatMeasurement, type MeasurementSpec } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconCircle, ListRow } from '@/components/ui';
import { COLORS, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { evaluateMeasurement } from '@/utils/evaluateMeasurement';

interface FlaggedPointRowProps {
  spec: MeasurementSpec;
  text: string;
}

/** An out-of-tolerance point with its spec, measured value and deviation. */
export function FlaggedPointRow({ spec, text }: FlaggedPointRowProps): ReactElement {
  const { formatName, formatSpecWithUnit } = useFormatters();
  const evaluation = evaluateMeasurement(text, spec);
  const measuredValue = 'value' in evaluation && (
    <View style={styles.measuredValue}>
      <AppText kind="code" size="title" weight="bold" color={COLORS.reject}>
        {formatMeasurement(evaluation.value, spec.unit)}
      </AppText>
      <AppText kind="code" size="body" weight="semibold" color={COLORS.reject}>
        {formatDeviation(evaluation.deviation, spec.unit)}
      </AppText>
    </View>
  );

  return (
    <ListRow
      leading={<IconCircle icon="resize-outline" tone="reject" size={TOUCH_TARGET_SIZE} />}
      title={formatName(spec)}
      subtitle={formatSpecWithUnit(spec)}
      trailing={measuredValue}
    />
  );
}

const styles = StyleSheet.create({
  measuredValue: { alignItems: 'flex-end' },
});
