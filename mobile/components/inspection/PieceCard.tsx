import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StyleThumbnail } from '@/components/defects/StyleThumbnail';
import { AppText, Card, Divider } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useWorkContext } from '@/hooks/useWorkContext';
import type { DraftSubject } from '@/store/draft/draft';

interface PieceFieldProps {
  field: 'color' | 'size' | 'group' | 'operation' | 'line' | 'bundle';
  value: string | undefined;
  isWide: boolean;
}

const PieceField = memo(function PieceField({
  field,
  value,
  isWide,
}: PieceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();

  return (
    <View accessible style={[styles.field, isWide && styles.wideField]}>
      <AppText size="caption" color={COLORS.textSecondary}>
        {t(`fields.${field}`)}
      </AppText>
      <AppText size={isNarrow ? 'label' : 'body'} weight="semibold">
        {value || '–'}
      </AppText>
    </View>
  );
});

export function PieceCard({ subject }: { subject: DraftSubject }): ReactElement {
  const { t } = useTranslation('inspection');
  const { joinDetails } = useFormatters();
  const { isShort, isNarrow } = useLayout();
  const { operation } = useWorkContext();
  const catalogIndex = useCatalogIndex();
  const { pieceCode, piece, bundle } = subject;
  const garmentStyle = catalogIndex.styles.get(bundle?.styleId ?? '');
  const fields =
    piece &&
    bundle &&
    ([
      ['color', bundle.color],
      ['size', bundle.size],
      ['group', bundle.groupCode],
      ['operation', operation ?? piece.operation],
      ['line', catalogIndex.lines.get(bundle.lineId)?.name],
      ['bundle', bundle.code],
    ] as const);

  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      <View style={styles.heading}>
        <StyleThumbnail styleId={bundle?.styleId} size={isShort ? 44 : 56} />
        <View style={styles.titles}>
          <AppText size={isNarrow ? 'body' : 'title'} weight="bold">
            {garmentStyle ? `${garmentStyle.code} ${garmentStyle.name}` : pieceCode}
          </AppText>
          <AppText size="label" color={COLORS.textSecondary}>
            {piece && bundle
              ? joinDetails(
                  pieceCode,
                  t('piecePosition', { number: piece.pieceNumber, total: bundle.quantity }),
                )
              : t('unknownPiece')}
          </AppText>
        </View>
      </View>
      {fields && <Divider />}
      {fields && (
        <View style={styles.fields}>
          {fields.map(([field, value], index) => (
            <PieceField key={field} field={field} value={value} isWide={index % 3 === 0} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  shortCard: { gap: SPACING.sm, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  field: { width: '28%' },
  wideField: { width: '38%' },
});
