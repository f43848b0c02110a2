import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { ScrollContent } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';

interface ActionPaneProps extends PropsWithChildren {
  actions: ReactNode;
  scrollRef?: Ref<ScrollView>;
  style?: StyleProp<ViewStyle>;
}

/** Scrolling cards above actions that never move. */
export function ActionPane({ actions, scrollRef, style, children }: ActionPaneProps): ReactElement {
  const { padding, gap } = useContentStyle();

  return (
    <View style={[styles.pane, style]}>
      <ScrollContent ref={scrollRef} contentContainerStyle={{ paddingBottom: SPACING.xs }}>
        {children}
      </ScrollContent>
      <View style={{ padding, paddingTop: gap - SPACING.xs }}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
