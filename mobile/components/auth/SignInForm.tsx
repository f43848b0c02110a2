import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useCredentialsForm } from '@/hooks/sync/useCredentialsForm';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import {
  selectExpiredUser,
  selectRecentAccounts,
  type RecentAccount,
} from '@/store/session/sessionSlice';
import { signIn } from '@/store/session/sessionThunks';
import { CredentialField } from './CredentialField';
import { RecentAccountChips } from './RecentAccountChips';
import { SignInFailureNotice } from './SignInFailureNotice';

interface SignInFormProps {
  /** On a short screen the message appears below the visible area, so the screen scrolls to it. */
  onFailureShown: () => void;
}

export function SignInForm({ onFailureShown }: SignInFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const recentAccounts = useAppSelector(selectRecentAccounts);
  const expiredUser = useAppSelector(selectExpiredUser);
  const { form, failure, isSubmitting, submitForm } = useCredentialsForm(
    { factoryCode: recentAccounts[0]?.factoryCode ?? '', userId: expiredUser?.displayCode ?? '' },
    (credentials) => dispatch(signIn(credentials)),
  );
  const { control, setFocus, setValue } = form;
  const userId = useWatch({ control, name: 'userId' });

  function selectAccount(account: RecentAccount): void {
    setValue('factoryCode', account.factoryCode, { shouldValidate: true });
    setValue('userId', account.displayCode, { shouldValidate: true });
    setValue('password', '');
    setFocus('password');
  }

  return (
    <>
      {recentAccounts.length > 0 && (
        <RecentAccountChips
          accounts={recentAccounts}
          selectedUserId={userId}
          onSelect={selectAccount}
        />
      )}
      <CredentialField name="factoryCode" control={control} onSubmit={() => setFocus('userId')} />
      <CredentialField name="userId" control={control} onSubmit={() => setFocus('password')} />
      <CredentialField name="password" control={control} onSubmit={submitForm} />
      {failure && (
        <View onLayout={onFailureShown}>
          <SignInFailureNotice failure={failure} />
        </View>
      )}
      <Button label={t('signIn')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
