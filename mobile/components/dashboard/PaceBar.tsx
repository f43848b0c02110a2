import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui';
import { COLORS, RADIUS } from '@/constants/theme';

interface PaceBarProps {
  fraction: number;
  expectedFraction: number;
}

/** A progress bar for the hero card, with a tick where the shift should be by now. */
export function PaceBar({ fraction, expectedFraction }: PaceBarProps): ReactElement {
  return (
    <View style={styles.container}>
      <ProgressBar fraction={fraction} trackColor={COLORS.navyRaised} />
      {expectedFraction > 0 && expectedFraction < 1 && (
        <View style={styles.tickTrack}>
          <View style={{ flexGrow: expectedFraction }} />
          <View style={styles.tick} />
          <View style={{ flexGrow: 1 - expectedFraction }} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 16, justifyContent: 'center' },
  tickTrack: { position: 'absolute', inset: 0, flexDirection: 'row' },
  tick: { width: 3, borderRadius: RADIUS.pill, backgroundColor: COLORS.textOnDark },
});
