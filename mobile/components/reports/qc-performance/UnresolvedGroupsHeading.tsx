import type { GroupSort, UnresolvedGroupsPage } from '@topstitch/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardHeader, Chip } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

interface UnresolvedGroupsHeadingProps {
  firstPage: UnresolvedGroupsPage | undefined;
  sort: GroupSort;
  onSortChange: (sort: GroupSort) => void;
  defectTypeChip: ReactNode;
}

export function UnresolvedGroupsHeading({
  firstPage,
  sort,
  onSortChange,
  defectTypeChip,
}: UnresolvedGroupsHeadingProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { joinDetails } = useFormatters();
  if (!firstPage?.unresolvedGroupCount) {
    return <CardHeader titleSize="title" title={t('unresolved.title')} />;
  }

  const detail = joinDetails(
    t('unresolved.groupCount', { count: firstPage.unresolvedGroupCount }),
    t('common:pieceCount', { count: firstPage.unresolvedPieceCount }),
  );

  return (
    <>
      <CardHeader titleSize="title" title={t('unresolved.title')} detail={detail} />
      <View style={styles.chips}>
        <Chip
          icon="swap-vertical"
          label={t(`unresolved.sort.${sort}`)}
          onPress={() => onSortChange(sort === 'age' ? 'size' : 'age')}
        />
        {defectTypeChip}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACING.sm },
});
