import { defectCategorySchema, type Defect, type DefectCategory } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  BottomSheet,
  EmptyState,
  SearchField,
  SectionTitle,
  SegmentedControl,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalog } from '@/hooks/useCatalog';
import { useDefectNames } from '@/hooks/useDefectNames';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { getMostUsedTypeIds } from '@/store/defect-usage/defectUsageSlice';
import { getShiftStatus } from '@/store/settings/settingsThunks';
import { matchesSearch } from '@/utils/matchesSearch';
import { DefectTypeTile } from './DefectTypeTile';

interface DefectTypeSheetProps {
  markerId: Defect['markerId'];
  onSelect: (defectTypeId: string) => void;
  onClose: () => void;
}

export function DefectTypeSheet({
  markerId,
  onSelect,
  onClose,
}: DefectTypeSheetProps): ReactElement {
  const { t } = useTranslation(['defects', 'common']);
  const dispatch = useAppDispatch();
  const { formatName } = useFormatters();
  const { getLocationName } = useDefectNames();
  const { isTablet } = useLayout();
  const usage = useAppSelector((state) => state.defectUsage);
  const defectTypes = useCatalog().defectTypes.filter((type) => !type.isArchived);
  const categories = defectCategorySchema.options.filter((value) =>
    defectTypes.some((type) => type.category === value),
  );
  const [shiftKey] = useState(() => dispatch(getShiftStatus())?.shiftKey ?? '');
  const [category, setCategory] = useState<DefectCategory>(categories[0] ?? 'workmanship');
  const [query, setQuery] = useState('');

  const isSearching = query.trim() !== '';
  const mostUsedTypes = getMostUsedTypeIds(usage, markerId, shiftKey).flatMap((typeId) =>
    defectTypes.filter(({ id }) => id === typeId),
  );
  const listedTypes = defectTypes.filter((type) =>
    isSearching
      ? matchesSearch(query, [formatName(type), type.name, type.code])
      : type.category === category,
  );

  const header = (
    <>
      {mostUsedTypes.length > 0 && (
        <>
          <View style={styles.heading}>
            <SectionTitle title={t('typeSheet.mostUsed')} />
          </View>
          <View style={styles.mostUsedGrid}>
            {mostUsedTypes.map((type) => (
              <DefectTypeTile key={type.id} defectType={type} isMostUsed onSelect={onSelect} />
            ))}
          </View>
        </>
      )}
      {categories.length > 1 && (
        <SegmentedControl
          options={categories.map((value) => ({ value, label: t(`common:categories.${value}`) }))}
          value={category}
          onChange={setCategory}
          style={styles.categories}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      title={getLocationName({ markerId }) || t('typeSheet.title')}
      onClose={onClose}
      hasScrollableChild
    >
      <View style={styles.search}>
        <SearchField placeholder={t('typeSheet.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={listedTypes}
        numColumns={2}
        windowSize={3}
        initialNumToRender={isTablet ? 9 : 6}
        keyboardShouldPersistTaps="always"
        style={isTablet ? styles.tabletList : styles.list}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={isSearching ? null : header}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search-outline"
            title={t('common:noMatch')}
            message={t('typeSheet.noMatch')}
          />
        }
        renderItem={({ item }) => <DefectTypeTile defectType={item} onSelect={onSelect} />}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  // A fixed height keeps the tiles in position when the category or the search changes.
  list: { height: 440 },
  tabletList: { height: 600 },
  grid: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  heading: { padding: SPACING.xs },
  mostUsedGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  categories: { flexWrap: 'wrap', marginHorizontal: SPACING.xs, marginVertical: SPACING.sm },
});
