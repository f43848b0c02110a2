import type { MeasurementPointSummary } from '@topstitch/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Divider, SectionCard } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { getPointKey, sortPointsBySeverity } from '@/services/reports/measurementDrift';
import { MeasurementPointRow } from './MeasurementPointRow';

const MAX_POINT_COUNT = 3;

interface MeasurementsCardProps {
  points: MeasurementPointSummary[];
  onViewAll: () => void;
}

export function MeasurementsCard({ points, onViewAll }: MeasurementsCardProps): ReactElement {
  const { t } = useTranslation('reports');

  if (points.length === 0) {
    return (
      <SectionCard title={t('measurements.title')}>
        <AppText size="label" color={COLORS.textSecondary}>
          {t('measurements.empty')}
        </AppText>
      </SectionCard>
    );
  }

  return (
    <SectionCard title={t('measurements.title')} detail={t('measurements.detail')}>
      {sortPointsBySeverity(points)
        .slice(0, MAX_POINT_COUNT)
        .map((summary, index) => (
          <Fragment key={getPointKey(summary)}>
            {index > 0 && <Divider />}
            <MeasurementPointRow summary={summary} />
          </Fragment>
        ))}
      {points.length > MAX_POINT_COUNT && (
        <Button
          isCompact
          variant="outline"
          label={t('measurements.viewAll', { count: points.length })}
          onPress={onViewAll}
        />
      )}
    </SectionCard>
  );
}
