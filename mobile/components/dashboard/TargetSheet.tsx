import { MAX_TARGET_PIECES, type Target } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BottomSheet, Button, Notice, TextField } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useTargetForm } from '@/hooks/dashboard/useTargetForm';
import { useFormatters } from '@/hooks/useFormatters';
import { UnreachableError } from '@/services/api/apiErrors';

interface TargetSheetProps {
  subtitle: string;
  target: Target;
  onSaved: (target: Target) => void;
  onClose: () => void;
}

export function TargetSheet({
  subtitle,
  target,
  onSaved,
  onClose,
}: TargetSheetProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatCount, formatDate } = useFormatters();
  const form = useTargetForm(target, onSaved);

  return (
    <BottomSheet
      title={t('target.title')}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <Button label={t('target.save')} isLoading={form.isSaving} onPress={form.saveTarget} />
      }
    >
      {form.saveError && (
        <Notice
          tone="reject"
          message={t(
            form.saveError instanceof UnreachableError ? 'target.offline' : 'target.failed',
          )}
        />
      )}
      <TextField
        autoFocus
        selectTextOnFocus
        icon="flag-outline"
        inputMode="numeric"
        label={t('target.pieces')}
        value={form.text}
        errorMessage={
          form.isInvalid ? t('target.invalid', { max: formatCount(MAX_TARGET_PIECES) }) : undefined
        }
        onChangeText={form.setText}
        onSubmitEditing={form.saveTarget}
      />
      <AppText size="label" color={COLORS.textSecondary}>
        {t('target.carriesForward', { date: formatDate(target.date) })}
      </AppText>
      {target.pieces > 0 && (
        <Button isCompact variant="plain" label={t('target.remove')} onPress={form.removeTarget} />
      )}
    </BottomSheet>
  );
}
