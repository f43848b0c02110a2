import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';

interface NoGroupsStateProps {
  /** Set while a defect type filters the groups. */
  onClearDefectType?: () => void;
}

export function NoGroupsState({ onClearDefectType }: NoGroupsStateProps): ReactElement {
  const { t } = useTranslation('reports');

  return onClearDefectType ? (
    <EmptyState
      isCompact
      icon="search-outline"
      title={t('unresolved.noMatchTitle')}
      action={{ label: t('unresolved.showAllTypes'), onPress: onClearDefectType }}
    />
  ) : (
    <EmptyState
      isCompact
      icon="checkmark-done-outline"
      title={t('unresolved.emptyTitle')}
      message={t('unresolved.emptyMessage')}
    />
  );
}
