import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface CollapsibleListProps<Item> {
  items: readonly Item[];
  collapsedCount: number;
  renderItem: (item: Item, index: number) => ReactElement;
}

/** Shows the first `collapsedCount` items and a toggle, unless that would hide only one. */
export function CollapsibleList<Item>({
  items,
  collapsedCount,
  renderItem,
}: CollapsibleListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = items.length > collapsedCount + 1;
  const visibleItems = isCollapsible && !isExpanded ? items.slice(0, collapsedCount) : items;

  return (
    <>
      {visibleItems.map(renderItem)}
      {isCollapsible && (
        <Button
          isCompact
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? t('showFewer') : t('showAll', { total: items.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
