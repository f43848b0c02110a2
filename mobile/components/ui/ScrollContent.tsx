import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useContentStyle } from '@/hooks/useContentStyle';

/** A screen's scrolling column of cards. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const contentStyle = useContentStyle();
  // With the default, the first tap only takes the focus from the scanner input.
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollProps}
    />
  );
}
