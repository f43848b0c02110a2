import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { useLabelExpiry } from '@/hooks/printing/useLabelExpiry';
import { useLabelDispatch, useLabelEntries } from '@/hooks/printing/useLabelQueue';
import { usePrinterErrorHandler } from '@/hooks/printing/usePrinterErrorHandler';
import type { LabelEntry } from '@/services/printing/labelQueue';
import { LabelPrintJob } from './LabelPrintJob';

const OFFER_TIMEOUT_MS = 60_000;
const CONFIRMATION_TIMEOUT_MS = 3_000;

/** Prints the oldest queued label and reports the result. */
export function LabelQueueRunner(): ReactElement | null {
  const { t } = useTranslation(['printing', 'common']);
  const dispatch = useLabelDispatch();
  const handlePrinterError = usePrinterErrorHandler();
  const currentEntry = useLabelEntries().find(({ status }) => status === 'queued');
  const hasFailed = useRef(false);
  useLabelExpiry('offered', OFFER_TIMEOUT_MS);
  useLabelExpiry('printed', CONFIRMATION_TIMEOUT_MS);

  function reportSuccess({ id, text, confirmsWithToast }: LabelEntry): void {
    dispatch({ type: 'markPrinted', id });
    // The confirmation replaces the toast of an earlier failure.
    if (confirmsWithToast || hasFailed.current) {
      showToast({ tone: 'pass', title: t('offer.printed'), message: text.code });
    }
    hasFailed.current = false;
  }

  function reportFailure(entry: LabelEntry, error: unknown): void {
    hasFailed.current = true;
    const errorCode = handlePrinterError(error);
    const isTest = entry.text.kind === 'test';
    if (isTest) dispatch({ type: 'removeByCode', code: entry.text.code });
    // The later labels in the queue would fail for the same reason.
    dispatch({ type: 'changeStatus', from: 'queued', to: 'waiting' });

    const retryAction = {
      label: t('common:retry'),
      onPress: () =>
        dispatch(
          isTest ? { type: 'add', entry } : { type: 'changeStatus', from: 'waiting', to: 'queued' },
        ),
    };
    showToast({
      tone: 'reject',
      title: t('notPrinted'),
      message: t(`errors.${errorCode}`),
      action: errorCode === 'permissionDenied' ? undefined : retryAction,
    });
  }

  if (!currentEntry) return null;
  return (
    <LabelPrintJob
      key={currentEntry.id}
      text={currentEntry.text}
      onPrinted={() => reportSuccess(currentEntry)}
      onError={(error) => reportFailure(currentEntry, error)}
    />
  );
}
