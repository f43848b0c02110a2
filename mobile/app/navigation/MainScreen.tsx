import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHasDraft } from '@/store/draft/draftSlice';
import { InspectionFlow } from '../inspection/InspectionFlow';
import { TabNavigator } from './TabNavigator';

/**
 * The tabs, covered by the inspection flow while the user has a draft. The flow is not a route, so
 * it opens with no navigation, and the scanner input of the tab beneath keeps the keyboard focus.
 */
export function MainScreen(): ReactElement {
  const hasDraft = useAppSelector(selectHasDraft);

  return (
    <>
      <View collapsable={false} aria-hidden={hasDraft} style={styles.tabs}>
        <TabNavigator />
      </View>
      <InspectionFlow />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
});
