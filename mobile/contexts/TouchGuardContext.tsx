import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/theme';

const GUARD_DURATION_MS = 300;

const TouchGuardContext = createContext<() => void>(() => undefined);

/**
 * Returns a function that makes the app ignore touches for a moment. Call it when the content under
 * the finger changes, so that the second tap of a double tap cannot press the new content.
 */
export function useTouchGuard(): () => void {
  return useContext(TouchGuardContext);
}

export function TouchGuardProvider({ children }: PropsWithChildren): ReactElement {
  // Each request changes the count and so restarts the timer.
  const [requestCount, setRequestCount] = useState(0);
  const guardTouches = useCallback(() => setRequestCount((count) => count + 1), []);

  useEffect(() => {
    if (requestCount === 0) return undefined;
    const timeout = setTimeout(() => setRequestCount(0), GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [requestCount]);

  return (
    <TouchGuardContext value={guardTouches}>
      {children}
      {requestCount > 0 && (
        <View
          testID="touch-guard"
          style={[StyleSheet.absoluteFill, { backgroundColor: COLORS.touchBarrier }]}
        />
      )}
    </TouchGuardContext>
  );
}
