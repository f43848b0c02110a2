import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText, IconButton } from '@/components/ui';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'ean13', 'ean8', 'upc_a', 'upc_e'],
};
const CORNERS_PATH =
  'M2 24V12Q2 2 12 2h12M76 2h12q10 0 10 10v12M98 76v12q0 10-10 10H76M24 98H12Q2 98 2 88V76';

interface CameraViewfinderProps {
  /** Only one preview may be mounted, and the photo camera needs the device while Scan is hidden. */
  isActive: boolean;
  onMountError: () => void;
}

export function CameraViewfinder({ isActive, onMountError }: CameraViewfinderProps): ReactElement {
  const { t } = useTranslation('scan');
  const { submitScan } = useInspectionFlow();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.viewfinder}>
      {isActive && (
        <CameraView
          testID="barcode-camera"
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={({ raw, data }) => submitScan(raw ?? data, 'camera')}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.corners}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={COLORS.accent}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <AppText size="label" color={COLORS.textOnDark} isCentered style={styles.hint}>
        {t('camera.hint')}
      </AppText>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={isTorchOn ? t('camera.torchOff') : t('camera.torchOn')}
        color={isTorchOn ? COLORS.text : COLORS.textOnDark}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.activeTorch]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  corners: { width: '62%', height: '56%' },
  hint: {
    position: 'absolute',
    bottom: SPACING.md,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.backdrop,
  },
  torch: {
    position: 'absolute',
    top: SPACING.md,
    end: SPACING.md,
    backgroundColor: COLORS.navyRaised,
  },
  activeTorch: { backgroundColor: COLORS.accent },
});
