import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useCredentialsForm } from '@/hooks/sync/useCredentialsForm';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalog } from '@/hooks/useCatalog';
import { useRuntime } from '@/hooks/useRuntime';
import { useUser } from '@/hooks/useUser';
import { passwordPromptDismissed, selectIsPasswordPromptOpen } from '@/store/session/sessionSlice';
import { reauthenticate } from '@/store/session/sessionThunks';
import { CredentialField } from './CredentialField';
import { SignInFailureNotice } from './SignInFailureNotice';

/** Asks for the password when the server answers during a session that was started offline. */
export function ReauthenticationPrompt(): ReactElement | null {
  // Unmounting the dialog discards a half-typed password.
  return useAppSelector(selectIsPasswordPromptOpen) ? <PasswordDialog /> : null;
}

function PasswordDialog(): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const { clock } = useRuntime();
  const { factory } = useCatalog();
  const user = useUser();
  const { form, failure, isSubmitting, submitForm } = useCredentialsForm(
    { factoryCode: factory.code, userId: user.displayCode },
    (credentials) => dispatch(reauthenticate(credentials)),
  );

  function dismissPrompt(): void {
    dispatch(passwordPromptDismissed(clock.getTimeMs()));
  }

  return (
    <Dialog
      icon="cloud-upload"
      tone="pass"
      title={t('reauthentication.title')}
      message={t('reauthentication.message', { name: user.name })}
      actions={[
        { label: t('reauthentication.confirm'), isLoading: isSubmitting, onPress: submitForm },
        { label: t('reauthentication.later'), variant: 'outline', onPress: dismissPrompt },
      ]}
      onClose={dismissPrompt}
    >
      <CredentialField name="password" control={form.control} onSubmit={submitForm} />
      {failure && <SignInFailureNotice failure={failure} />}
    </Dialog>
  );
}
