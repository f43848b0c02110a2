import { useMutation } from '@tanstack/react-query';
import {
  getExportFileName,
  XLSX_MIME_TYPE,
  type ReportFilters,
  type ReportName,
  type SummaryDimension,
} from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconChip, showToast } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { UnreachableError } from '@/services/api/apiErrors';

interface ExportButtonProps {
  report: ReportName;
  filters: ReportFilters;
  groupBy?: SummaryDimension[];
  /** Shows a full-width button with a label, in place of a round icon as tall as a chip. */
  hasLabel?: boolean;
}

/** Downloads the report as a workbook in the user's language and opens the share sheet. */
export function ExportButton({
  report,
  filters,
  groupBy,
  hasLabel,
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation(['summary', 'common']);
  const { dashboardApi, fileSharer } = useServices();
  const { language } = useLanguage();

  const { mutate, isPending } = useMutation({
    async mutationFn(): Promise<void> {
      const bytes = await dashboardApi.exportReport(report, { ...filters, groupBy, language });
      await fileSharer.shareFile({
        name: getExportFileName(report, filters),
        mimeType: XLSX_MIME_TYPE,
        bytes,
      });
    },
    onError(error): void {
      showToast({
        tone: 'reject',
        title: t('export.failed'),
        message: error instanceof UnreachableError ? t('export.offline') : undefined,
        action: { label: t('common:retry'), onPress: () => mutate() },
      });
    },
    gcTime: 0,
  });

  const buttonProps = {
    icon: 'share-outline',
    label: t('export.share'),
    isLoading: isPending,
    onPress: mutate,
  } as const;
  return hasLabel ? <Button variant="outline" {...buttonProps} /> : <IconChip {...buttonProps} />;
}
