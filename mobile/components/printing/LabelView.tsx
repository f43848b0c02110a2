import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { LabelText } from '@/services/printing/label/labelContent';
import type { LabelLayout } from '@/services/printing/label/labelLayout';
import { LabelDefectRows } from './LabelDefectRows';
import { LabelLine } from './LabelLine';

const RULE_DOTS = 2;
const TITLE_BORDER_DOTS = 3;
const TITLE_RADIUS_DOTS = 6;
const GAP_DOTS = 10;

interface LabelViewProps {
  text: LabelText;
  layout: LabelLayout;
  pointsPerDot: number;
  /** Absent in a print job, which stamps the QR code onto the captured bitmap. */
  qrCode?: ReactNode;
}

/** The one label design, for print and preview. A reject's title is solid, a repair's outlined. */
export function LabelView({ text, layout, pointsPerDot, qrCode }: LabelViewProps): ReactElement {
  const { t } = useTranslation('printing');
  const { direction } = useLanguage();
  const toPoints = (dots: number): number => dots * pointsPerDot;
  const isReject = text.kind === 'reject';
  const details = { metrics: layout.text.details, pointsPerDot };
  const footer = { metrics: layout.text.footer, pointsPerDot };

  const labelStyle = {
    direction,
    width: toPoints(layout.width),
    height: toPoints(layout.height),
    paddingTop: toPoints(layout.margins.top),
    paddingBottom: toPoints(layout.margins.bottom),
    paddingHorizontal: toPoints(layout.margins.side),
  };
  const headerStyle = { height: toPoints(layout.headerHeight), gap: toPoints(layout.quietZone) };
  const qrCodeSize = toPoints(layout.qrCode.size);
  const titleFrameStyle = {
    borderWidth: toPoints(TITLE_BORDER_DOTS),
    borderRadius: toPoints(TITLE_RADIUS_DOTS),
    backgroundColor: isReject ? COLORS.black : COLORS.surface,
  };
  const rowStyle = [styles.row, { gap: toPoints(GAP_DOTS) }];

  return (
    <View style={[styles.label, labelStyle]}>
      <View style={[styles.header, headerStyle]}>
        <View style={{ width: qrCodeSize, height: qrCodeSize }}>{qrCode}</View>
        <View style={[styles.identity, { minHeight: qrCodeSize }]}>
          <View style={styles.title}>
            <View style={[styles.titleFrame, titleFrameStyle]} />
            <LabelLine
              metrics={layout.text.title}
              pointsPerDot={pointsPerDot}
              weight="bold"
              isInverted={isReject}
            >
              {t(`label.titles.${text.kind}`)}
            </LabelLine>
          </View>
          <View style={rowStyle}>
            <LabelLine
              metrics={layout.text.code}
              pointsPerDot={pointsPerDot}
              weight="bold"
              kind="code"
            >
              {text.code}
            </LabelLine>
          </View>
          <View style={rowStyle}>
            <LabelLine {...details}>{text.styleAndColor}</LabelLine>
            <LabelLine {...details} weight="bold" isShrinkDisabled>
              {text.size}
            </LabelLine>
          </View>
        </View>
      </View>
      <LabelDefectRows defects={text.defects} layout={layout} pointsPerDot={pointsPerDot} />
      <View style={[rowStyle, styles.footer, { borderTopWidth: toPoints(RULE_DOTS) }]}>
        <LabelLine {...footer}>{text.lineAndInspector}</LabelLine>
        <LabelLine {...footer} isShrinkDisabled>
          {text.time}
        </LabelLine>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { overflow: 'hidden', backgroundColor: COLORS.surface },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  identity: { flex: 1, justifyContent: 'space-between' },
  title: { flexDirection: 'row', justifyContent: 'center' },
  titleFrame: { position: 'absolute', inset: 0, borderColor: COLORS.black },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  footer: { borderColor: COLORS.black },
});
