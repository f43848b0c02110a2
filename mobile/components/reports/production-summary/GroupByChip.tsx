import { SUMMARY_DIMENSIONS, type SummaryDimension } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Chip, OptionRow } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

interface GroupByChipProps {
  groupBy: SummaryDimension[];
  onChange: (groupBy: SummaryDimension[]) => void;
}

/** Keeps the dimensions in their fixed order, from the broadest to the narrowest. */
function toggleDimension(
  dimensions: SummaryDimension[],
  toggledDimension: SummaryDimension,
): SummaryDimension[] {
  return SUMMARY_DIMENSIONS.filter(
    (dimension) => dimensions.includes(dimension) !== (dimension === toggledDimension),
  );
}

export function GroupByChip({ groupBy, onChange }: GroupByChipProps): ReactElement {
  const { t } = useTranslation(['summary', 'common']);
  const { joinDetails } = useFormatters();
  const [draftGroupBy, setDraftGroupBy] = useState<SummaryDimension[] | null>(null);
  const [firstDimension = 'line', ...otherDimensions] = groupBy;
  const first = t(`groupBy.${firstDimension}`);
  const names = joinDetails(...groupBy.map((dimension) => t(`common:fields.${dimension}`)));

  function applyGrouping(dimensions: SummaryDimension[]): void {
    setDraftGroupBy(null);
    onChange(dimensions);
  }

  return (
    <>
      <Chip
        label={
          otherDimensions.length > 0
            ? t('groupBy.several', { first, otherCount: otherDimensions.length })
            : first
        }
        trailingIcon="chevron-down"
        accessibilityLabel={t('groupBy.label', { names })}
        onPress={() => setDraftGroupBy(groupBy)}
      />
      {draftGroupBy && (
        <BottomSheet
          title={t('groupBy.title')}
          subtitle={t('groupBy.hint')}
          onClose={() => setDraftGroupBy(null)}
          footer={
            <Button
              label={t('groupBy.apply')}
              isDisabled={draftGroupBy.length === 0}
              onPress={() => applyGrouping(draftGroupBy)}
            />
          }
        >
          {SUMMARY_DIMENSIONS.map((dimension) => (
            <OptionRow
              key={dimension}
              role="checkbox"
              label={t(`common:fields.${dimension}`)}
              isSelected={draftGroupBy.includes(dimension)}
              onPress={() => setDraftGroupBy(toggleDimension(draftGroupBy, dimension))}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
