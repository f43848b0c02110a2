import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { COLORS, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';

interface PhotoSlotProps {
  defectId: string | null;
  size?: number;
}

/** An empty thumbnail that opens the camera. */
export function PhotoSlot({ defectId, size = TOUCH_TARGET_SIZE }: PhotoSlotProps): ReactElement {
  const { t } = useTranslation('defects');
  const { takePhoto } = useInspectionFlow();

  return (
    <Touchable
      aria-label={t('photos.add')}
      onPress={() => takePhoto({ defectId })}
      style={[styles.slot, { width: size, height: size }]}
    >
      <Icon name="camera-outline" size={Math.min(size / 2, 32)} color={COLORS.accentText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.accent,
    backgroundColor: COLORS.accentTint,
  },
});
