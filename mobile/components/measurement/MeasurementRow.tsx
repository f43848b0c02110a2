import { formatDeviation } from '@topstitch/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText, Icon, Touchable } from '@/components/ui';
import { COLORS, RADIUS, SPACING, TONES, TOUCH_TARGET_SIZE } from '@/constants/theme';
import type { MeasurementPoint } from '@/hooks/inspection/useMeasurementForm';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { editDraft } from '@/store/draft/draftThunks';
import { selectPoint } from '@/store/draft/measurementEdits';
import { ToleranceGauge } from './ToleranceGauge';
import { formatEntry, TONE_BY_STATE } from './pointAppearance';
import { PointFlagSwitch } from './PointFlagSwitch';

interface MeasurementRowProps {
  point: MeasurementPoint;
  isActive: boolean;
  index: number;
}

/** Each key press evaluates every point again, and changes only one. */
function areRowPropsEqual(previous: MeasurementRowProps, next: MeasurementRowProps): boolean {
  const getComparedProps = ({ point, ...props }: MeasurementRowProps): object => ({
    ...props,
    ...point,
    evaluation: point.evaluation.state,
  });
  return shallowEqual(getComparedProps(previous), getComparedProps(next));
}

export const MeasurementRow = memo(function MeasurementRow({
  point,
  isActive,
  index,
}: MeasurementRowProps): ReactElement {
  const { t } = useTranslation('measurement');
  const dispatch = useAppDispatch();
  const { formatName, formatSpecWithUnit, joinDetails } = useFormatters();
  const { isShort } = useLayout();
  const { spec, evaluation } = point;
  const tone = TONE_BY_STATE[evaluation.state];
  const hasErrorTone = tone === TONES.reject;
  const entryText = formatEntry(point, isActive);
  const deviation = 'deviation' in evaluation ? evaluation.deviation : undefined;

  return (
    <View style={[styles.row, hasErrorTone && styles.errorRow]}>
      <Touchable
        aria-label={joinDetails(
          formatName(spec),
          formatSpecWithUnit(spec),
          entryText,
          t(`states.${evaluation.state}`),
        )}
        aria-selected={isActive}
        aria-live={isActive ? 'polite' : 'off'}
        onPress={() => dispatch(editDraft(selectPoint(index)))}
        style={[styles.summary, isShort && styles.shortSummary]}
      >
        <View style={styles.names}>
          <AppText weight="semibold" color={hasErrorTone ? COLORS.reject : COLORS.text}>
            {formatName(spec)}
          </AppText>
          <AppText size="label" color={COLORS.textSecondary}>
            {formatSpecWithUnit(spec)}
          </AppText>
        </View>
        {deviation !== undefined && (
          <View style={styles.deviation}>
            <Icon name={hasErrorTone ? 'alert-circle' : 'checkmark'} size={16} color={tone.text} />
            <AppText kind="code" size="label" weight="semibold" color={tone.text}>
              {formatDeviation(deviation, spec.unit)}
            </AppText>
          </View>
        )}
        <View
          style={[
            styles.value,
            { backgroundColor: isActive || hasErrorTone ? COLORS.surface : tone.background },
            isActive && { borderColor: tone === TONES.neutral ? COLORS.accent : tone.text },
          ]}
        >
          <AppText kind="code" size="title" weight="bold" color={tone.text} isCentered>
            {entryText || '–'}
          </AppText>
        </View>
      </Touchable>
      {isActive && (
        <View aria-hidden style={!hasErrorTone && styles.lastLine}>
          <ToleranceGauge
            band={spec}
            deviation={deviation}
            markerColor={hasErrorTone ? COLORS.reject : COLORS.navy}
          />
        </View>
      )}
      {evaluation.state === 'invalid' && (
        <AppText role="alert" size="label" color={COLORS.reject} style={styles.lastLine}>
          {t('states.invalid')}
        </AppText>
      )}
      {evaluation.state === 'outside' && (
        <PointFlagSwitch pointIndex={index} isFlagged={point.isFlagged} />
      )}
    </View>
  );
}, areRowPropsEqual);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md },
  errorRow: { backgroundColor: COLORS.rejectTint },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  shortSummary: { paddingVertical: SPACING.xs },
  names: { flex: 1 },
  deviation: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  value: {
    minWidth: 84,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: COLORS.transparent,
  },
  lastLine: { paddingBottom: SPACING.sm },
});
