import type { InspectionResult } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentStyle } from '@/hooks/useContentStyle';
import { DEFECT_RESULTS } from '@/store/draft/draft';
import { OutcomeButton } from './OutcomeButton';

interface OutcomeButtonsProps {
  labels: Record<InspectionResult, string>;
  passHint?: string;
  selectedResult?: InspectionResult;
  onPress: (result: InspectionResult) => void;
}

/** The three results, in the same positions on Inspection and Re-inspection. */
export function OutcomeButtons({
  labels,
  passHint,
  selectedResult,
  onPress,
}: OutcomeButtonsProps): ReactElement {
  const { gap } = useContentStyle();

  return (
    <View style={{ gap }}>
      <OutcomeButton
        outcome="passed"
        label={labels.passed}
        hint={passHint}
        height={passHint ? 116 : 148}
        onPress={() => onPress('passed')}
      />
      <View style={[styles.row, { gap }]}>
        {DEFECT_RESULTS.map((result) => (
          <OutcomeButton
            key={result}
            outcome={result}
            label={labels[result]}
            height={passHint ? 88 : 108}
            isSelected={result === selectedResult}
            onPress={() => onPress(result)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
