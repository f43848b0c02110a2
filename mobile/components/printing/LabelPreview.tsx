import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useLabelLayout } from '@/hooks/printing/useLabelLayout';
import type { LabelText } from '@/services/printing/label/labelContent';
import { DotMatrixImage } from './DotMatrixImage';
import { LabelView } from './LabelView';

/** The label as it will print, scaled to the available width. */
export function LabelPreview({ text }: { text: LabelText }): ReactElement {
  const { t } = useTranslation('printing');
  const layout = useLabelLayout(text.code);
  const [width, setWidth] = useState(0);
  const { modules } = layout.qrCode;

  return (
    <View
      accessible
      role="img"
      aria-label={t('options.preview')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { aspectRatio: layout.width / layout.height }]}
    >
      {width > 0 && (
        <LabelView
          text={text}
          layout={layout}
          pointsPerDot={width / layout.width}
          qrCode={
            <DotMatrixImage
              width={modules.size}
              height={modules.size}
              isBlack={(x, y) => Boolean(modules.get(y, x))}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: SPACING.sm },
});
