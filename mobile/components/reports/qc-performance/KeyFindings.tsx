import type { QcPerformance } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useReportNames } from '@/hooks/reports/useReportNames';
import { useDefectNames } from '@/hooks/useDefectNames';

interface KeyFindingsProps {
  report: QcPerformance;
  /** The marker counts then cover one defect type, so they name no location for the whole report. */
  hasDefectTypeFilter: boolean;
}

/** Names the first entry of the defect, location and line rankings, on a dark background. */
export function KeyFindings({
  report,
  hasDefectTypeFilter,
}: KeyFindingsProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const { getDefectTypeName } = useReportNames();
  const { getLocationName } = useDefectNames();
  const [defectType] = report.topDefectTypes;
  const marker = hasDefectTypeFilter ? undefined : report.markerDefectCounts[0];
  if (!defectType) return null;

  const findings = [
    {
      label: t('findings.defect'),
      name: getDefectTypeName(defectType.defectTypeId, defectType.name),
    },
    {
      label: t('findings.location'),
      name: marker && (getLocationName(marker) || marker.markerLabel),
    },
    { label: t('findings.line'), name: report.lines.length > 1 && report.lines[0]?.lineName },
  ].filter((finding) => finding.name);

  return (
    <View style={styles.findings}>
      {findings.map(({ label, name }) => (
        <View key={label} accessible style={styles.finding}>
          <AppText size="caption" color={COLORS.textOnDarkSecondary}>
            {label}
          </AppText>
          <AppText size="label" weight="semibold" color={COLORS.textOnDark}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  findings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.navyRaised,
  },
  finding: { flexGrow: 1, flexShrink: 1 },
});
