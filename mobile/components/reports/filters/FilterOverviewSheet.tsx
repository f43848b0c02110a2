import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, Button, Divider, IconCircle, ListRow, type IconName } from '@/components/ui';
import type { FilterDefinition } from '@/hooks/reports/useFilterDefinitions';
import type { FilterField } from '@/services/reports/reportSelection';

const FILTER_ICONS: Record<FilterField, IconName> = {
  floorId: 'business-outline',
  lineId: 'git-commit-outline',
  shiftId: 'time-outline',
  styleId: 'shirt-outline',
  operation: 'cut-outline',
  type: 'checkmark-done-outline',
};

interface FilterOverviewSheetProps {
  definitions: FilterDefinition[];
  onOpenFilter: (field: FilterField) => void;
  onClear: () => void;
  onClose: () => void;
}

export function FilterOverviewSheet({
  definitions,
  onOpenFilter,
  onClear,
  onClose,
}: FilterOverviewSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const hasFilter = definitions.some(({ value }) => value !== undefined);

  return (
    <BottomSheet
      title={t('filters.title')}
      onClose={onClose}
      footer={
        hasFilter && <Button variant="outline" label={t('filters.clear')} onPress={onClear} />
      }
    >
      <View>
        {definitions.map(({ field, title, value, valueLabel }, index) => (
          <Fragment key={field}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              subtitle={valueLabel}
              leading={
                <IconCircle
                  icon={FILTER_ICONS[field]}
                  tone={value === undefined ? 'neutral' : 'accent'}
                />
              }
              onPress={() => onOpenFilter(field)}
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}
