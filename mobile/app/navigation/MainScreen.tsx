import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectDraft } from '@/store/draft/draftSlice';
import { InspectionFlow } from '../inspection/InspectionFlow';
import { TabNavigator } from './TabNavigator';

/**
 * The tabs, covered by the inspection flow while the user has a draft. The flow is not a route, so
 * it opens with no navigation, and the scanner input of the tab beneath keeps the keyboard focus.
 */
export function MainScreen(): ReactElement {
  const draft = useAppSelector(selectDraft);
  // One element, so that an edit of the draft does not render the tabs again.
  const tabs = useMemo(() => <TabNavigator />, []);

  return (
    <>
      <View collapsable={false} aria-hidden={draft !== undefined} style={styles.tabs}>
        {tabs}
      </View>
      {draft && <InspectionFlow draft={draft} />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
});
