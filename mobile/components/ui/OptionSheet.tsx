import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { matchesSearch } from '@/utils/matchesSearch';
import { BottomSheet } from './BottomSheet';
import { EmptyState } from './EmptyState';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** A single choice in a sheet, with a search field when the list is long. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <BottomSheet title={title} onClose={onClose} hasScrollableChild>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <View style={styles.search}>
          <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        data={options.filter((option) => matchesSearch(query, [option.label, option.detail]))}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="always"
        initialNumToRender={MAX_OPTION_COUNT_WITHOUT_SEARCH}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState isCompact icon="search-outline" title={t('noMatch')} />}
        renderItem={({ item }) => (
          <OptionRow
            label={item.label}
            detail={item.detail}
            isSelected={item.value === value}
            onPress={() => {
              onClose();
              onSelect(item.value);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
