import type { UnresolvedGroup } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { AgeBadge, AppText, Badge, Card, Icon, Touchable } from '@/components/ui';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useReportNames } from '@/hooks/reports/useReportNames';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useFormatters } from '@/hooks/useFormatters';

interface UnresolvedGroupCardProps {
  group: UnresolvedGroup;
  onPress: () => void;
}

/** The thumbnails are outside the card's button, so that a screen reader reaches each of them. */
export function UnresolvedGroupCard({ group, onPress }: UnresolvedGroupCardProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatCount, joinDetails } = useFormatters();
  const { padding } = useContentStyle();
  const title = useReportNames().getDefectTitle(group);
  const photos = group.photos.map(({ id, pieceCode }) => ({
    photoId: id,
    title,
    caption: joinDetails(pieceCode, group.lineName, group.styleCode),
  }));
  const hiddenPhotoCount = group.photoCount - photos.length;

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={[styles.button, { padding }]}>
        <View style={styles.texts}>
          <AppText weight="semibold">{title}</AppText>
          <AppText size="label" color={COLORS.textSecondary}>
            {joinDetails(group.lineName, group.operation, group.styleCode)}
          </AppText>
          <View style={styles.badges}>
            <Badge label={t('common:pieceCount', { count: group.pieceCount })} />
            <AgeBadge since={group.oldestReportedAt} />
          </View>
        </View>
        <Icon name="chevron-forward" color={COLORS.textSecondary} />
      </Touchable>
      {photos.length > 0 && (
        <View style={[styles.photos, { padding, paddingTop: 0 }]}>
          <PhotoStrip photos={photos}>
            {hiddenPhotoCount > 0 && (
              <Touchable
                aria-label={t('common:photoCount', { count: group.photoCount })}
                onPress={onPress}
                style={styles.morePhotos}
              >
                <AppText size="label" weight="semibold" kind="figure">
                  {t('unresolved.morePhotos', { value: formatCount(hiddenPhotoCount) })}
                </AppText>
              </Touchable>
            )}
          </PhotoStrip>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  photos: { marginTop: -SPACING.xs },
  morePhotos: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.input,
  },
});
