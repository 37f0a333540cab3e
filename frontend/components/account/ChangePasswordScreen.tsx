import { changePasswordRequestSchema } from '@lapidex/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { useApplication } from '@/hooks/useApplication';
import { postPasswordChange } from '@/services/account/accountApi';
import { AccountLayout } from './AccountLayout';
import { FormErrorBanner } from './FormErrorBanner';
import { PasswordField } from './PasswordField';
import { SessionExpiredBanner } from './SessionExpiredBanner';
import { useAccountForm } from './useAccountForm';
import { useCloseScreen } from './useCloseScreen';

export function ChangePasswordScreen(): ReactElement {
  const { api, stores } = useApplication();
  const closeScreen = useCloseScreen();
  const { control, setFocus, submitForm, isSubmitting, formError } = useAccountForm(
    changePasswordRequestSchema,
    { currentPassword: '', newPassword: '' },
    async (request) => {
      await postPasswordChange(api, request);
      stores.toast.getState().showToast('Password changed');
      closeScreen();
    },
  );

  return (
    <AccountLayout
      title="New password"
      message="Your other phones will need to sign in again."
      artwork="fluorite"
    >
      <SessionExpiredBanner />
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <FormErrorBanner message={formError} />
      <Button label="Change password" size="large" isLoading={isSubmitting} onPress={submitForm} />
      <TextButton
        label="Forgot your current password?"
        size="small"
        onPress={() => router.replace('/reset-password')}
      />
    </AccountLayout>
  );
}
