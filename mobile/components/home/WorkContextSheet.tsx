import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, Button, Chip, SectionTitle, type SheetOption } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalog } from '@/hooks/useCatalog';
import { useWorkContext } from '@/hooks/useWorkContext';
import {
  selectActiveShifts,
  selectUserLines,
  type WorkContext,
} from '@/store/settings/settingsSelectors';
import { changeUserSettings } from '@/store/settings/settingsThunks';

interface ChoiceGroupProps {
  title: string;
  field: keyof WorkContext;
  options: SheetOption<string | null>[];
}

function ChoiceGroup({ title, field, options }: ChoiceGroupProps): ReactElement {
  const dispatch = useAppDispatch();
  const currentValue = useWorkContext()[field];

  return (
    <>
      <SectionTitle title={title} />
      <View role="radiogroup" style={styles.choices}>
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            label={label}
            isSelected={value === currentValue}
            onPress={() => dispatch(changeUserSettings({ [field]: value }))}
          />
        ))}
      </View>
    </>
  );
}

export function WorkContextSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { factory } = useCatalog();
  const lines = useAppSelector(selectUserLines);
  const shifts = useAppSelector(selectActiveShifts);

  return (
    <BottomSheet
      title={t('workContextTitle')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <ChoiceGroup
        title={t('common:fields.line')}
        field="lineId"
        options={lines.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ChoiceGroup
        title={t('common:fields.shift')}
        field="shiftId"
        options={shifts.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ChoiceGroup
        title={t('common:fields.inspectionType')}
        field="type"
        options={factory.inspectionTypes.map((value) => ({
          value,
          label: t(`common:inspectionTypes.${value}`),
        }))}
      />
      <ChoiceGroup
        title={t('common:fields.operation')}
        field="operation"
        options={[
          { value: null, label: t('pieceOperation') },
          ...factory.operations.map((value) => ({ value, label: value })),
        ]}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
