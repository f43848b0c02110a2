import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ScrollContent } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useScrollReset } from '@/hooks/inspection/useScrollReset';
import { useContentStyle } from '@/hooks/useContentStyle';

interface ActionPaneProps extends PropsWithChildren {
  actions: ReactNode;
  /** The cards scroll back to the top for each new id. */
  recordId: string;
  style?: StyleProp<ViewStyle>;
}

/** Scrolling cards above actions that never move. */
export function ActionPane({ actions, recordId, style, children }: ActionPaneProps): ReactElement {
  const { padding, gap } = useContentStyle();
  const scrollRef = useScrollReset(recordId);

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
