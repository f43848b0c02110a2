import { MAX_PHOTO_COUNT } from '@topstitch/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, CardHeader, Icon, Touchable } from '@/components/ui';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { usePhotoSources } from '@/hooks/usePhotoSources';
import { DraftPhotoStrip } from './DraftPhotoStrip';

/** One large camera button until the first evidence photo, then the latest photo above them all. */
export function EvidenceCaptureArea({ photoIds }: { photoIds: string[] }): ReactElement {
  const { t } = useTranslation('defects');
  const { takePhoto } = useInspectionFlow();
  const [latestSource] = usePhotoSources(photoIds.slice(-1), 'full');

  if (photoIds.length > 0) {
    return (
      <Card style={styles.card}>
        <CardHeader
          title={t('photos.title')}
          detail={t('photos.position', { position: photoIds.length, total: MAX_PHOTO_COUNT })}
        />
        <Image contentFit="contain" source={latestSource} style={styles.preview} />
        <DraftPhotoStrip
          defectId={null}
          photoIds={photoIds}
          title={t('evidence.title')}
          size={56}
        />
      </Card>
    );
  }

  return (
    <Touchable
      aria-label={t('photos.take')}
      onPress={() => takePhoto({ defectId: null })}
      style={styles.captureArea}
    >
      <View style={styles.shutter}>
        <Icon name="camera" size={32} />
      </View>
      <AppText size="title" weight="bold" isCentered>
        {t('photos.take')}
      </AppText>
      <AppText size="label" color={COLORS.textSecondary} isCentered>
        {t('evidence.hint')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  preview: {
    flexGrow: 1,
    minHeight: 120,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.divider,
  },
  captureArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.accent,
    backgroundColor: COLORS.surface,
  },
  shutter: { padding: SPACING.lg, borderRadius: RADIUS.pill, backgroundColor: COLORS.accent },
});
