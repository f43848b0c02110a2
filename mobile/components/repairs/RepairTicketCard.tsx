import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StyleThumbnail } from '@/components/defects/StyleThumbnail';
import { AgeBadge, AppText, Card, CodeHeading } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useDefectNames } from '@/hooks/useDefectNames';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import type { OpenRepair } from '@/services/sync/loadOpenRepairs';

const MAX_LISTED_DEFECT_COUNT = 3;

interface RepairTicketCardProps {
  repair: OpenRepair;
  onPress: () => void;
}

export function RepairTicketCard({ repair, onPress }: RepairTicketCardProps): ReactElement {
  const { t } = useTranslation('repairs');
  const { joinDetails } = useFormatters();
  const { isNarrow } = useLayout();
  const { getCountedName, getLocationName } = useDefectNames();
  const { ticket, pieceCode, bundle } = repair;
  const garmentStyle = useCatalogIndex().styles.get(bundle?.styleId ?? '');
  const hiddenCount = ticket.defects.length - MAX_LISTED_DEFECT_COUNT;

  return (
    <Card onPress={onPress} style={styles.card}>
      <StyleThumbnail styleId={bundle?.styleId} size={isNarrow ? 44 : 56} />
      <View style={styles.texts}>
        <CodeHeading code={pieceCode}>
          <AgeBadge since={ticket.createdAt} />
        </CodeHeading>
        {bundle && (
          <AppText size="caption" color={COLORS.textSecondary}>
            {joinDetails(garmentStyle?.code, bundle.color, bundle.size)}
          </AppText>
        )}
        {ticket.defects.slice(0, MAX_LISTED_DEFECT_COUNT).map((defect) => (
          <AppText key={defect.id} size="label">
            {joinDetails(getCountedName(defect), getLocationName(defect))}
          </AppText>
        ))}
        {hiddenCount > 0 && (
          <AppText size="label" color={COLORS.textSecondary}>
            {t('queue.moreDefects', { total: hiddenCount })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1 },
});
