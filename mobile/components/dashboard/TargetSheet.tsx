import { MAX_TARGET_PIECES, type Target } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BottomSheet, Button, Notice, TextField } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useTargetForm } from '@/hooks/dashboard/useTargetForm';
import { useFormatters } from '@/hooks/useFormatters';
import { UnreachableError } from '@/services/api/apiErrors';
import { DigitKeypad } from './DigitKeypad';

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
        <View style={styles.actions}>
          {target.pieces > 0 && (
            <Button
              variant="dangerOutline"
              label={t('target.remove')}
              onPress={form.removeTarget}
              style={styles.action}
            />
          )}
          <Button
            label={t('target.save')}
            isLoading={form.isSaving}
            onPress={form.saveTarget}
            style={styles.action}
          />
        </View>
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
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        icon="flag-outline"
        inputMode="numeric"
        label={t('target.pieces')}
        value={form.text}
        errorMessage={
          form.isInvalid ? t('target.invalid', { max: formatCount(MAX_TARGET_PIECES) }) : undefined
        }
        onChangeText={form.setText}
      />
      <DigitKeypad
        onDigits={form.appendDigits}
        onBackspace={() => form.setText(form.text.slice(0, -1))}
      />
      <AppText size="label" color={COLORS.textSecondary} isCentered>
        {t('target.carriesForward', { date: formatDate(target.date) })}
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
