import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows `content` above every screen under the key `overlayId`, or removes it when null. */
type SetOverlay = (overlayId: string, content: ReactNode) => void;

export const OverlayContext = createContext<SetOverlay>(() => undefined);
export const IsOverlayOpenContext = createContext(false);

/**
 * Hosts sheets and dialogs in the app's own window. A native modal would take the keyboard focus
 * from the scanner input, and a scanner's Enter would then press the modal's first button.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [contentById, setContentById] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const isOverlayOpen = contentById.size > 0;

  const setOverlay = useCallback<SetOverlay>((overlayId, content) => {
    setContentById((previous) => {
      const next = new Map(previous);
      if (content === null) next.delete(overlayId);
      else next.set(overlayId, content);
      return next;
    });
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <View style={styles.screens} collapsable={false} aria-hidden={isOverlayOpen}>
        <IsOverlayOpenContext value={isOverlayOpen}>{children}</IsOverlayOpenContext>
      </View>
      {[...contentById].map(([overlayId, content], index) => (
        <View
          key={overlayId}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < contentById.size - 1}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
