import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui';

interface RemovableFilterChipProps {
  label: string;
  onRemove: () => void;
}

export function RemovableFilterChip({ label, onRemove }: RemovableFilterChipProps): ReactElement {
  const { t } = useTranslation('reports');

  return (
    <View style={styles.container}>
      <Chip
        variant="active"
        label={label}
        trailingIcon="close"
        accessibilityLabel={t('filters.remove', { value: label })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, flexDirection: 'row' },
});
