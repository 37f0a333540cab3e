import { resetPasswordRequestSchema } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useApplication } from '@/hooks/useApplication';
import { resetPassword } from '@/store/accountActions';
import { AccountLayout } from './AccountLayout';
import { EmailField } from './EmailField';
import { FormErrorBanner } from './FormErrorBanner';
import { PasswordField } from './PasswordField';
import { useAccountForm } from './useAccountForm';
import type { SignInFlow } from './useSignInFlow';

export function ResetPasswordStep({ flow }: { flow: SignInFlow }): ReactElement {
  const application = useApplication();
  const { control, getValues, setFocus, submitForm, isSubmitting, formError } = useAccountForm(
    resetPasswordRequestSchema,
    { email: flow.email, recoveryCode: '', newPassword: '' },
    async (request) => {
      await resetPassword(application, request);
      application.stores.toast
        .getState()
        .showToast('Password reset. Your old recovery code no longer works.');
      flow.completeStep();
    },
  );

  return (
    <AccountLayout
      title="Reset password"
      message="Use the recovery code you saved."
      artwork="fluorite"
      onBack={flow.isInitialStep ? undefined : () => flow.showForm('signIn', getValues('email'))}
    >
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('recoveryCode')} />
      <FormTextField
        control={control}
        name="recoveryCode"
        label="Recovery code"
        hint="Dashes and capitals don't matter."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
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
      <Button label="Reset password" size="large" isLoading={isSubmitting} onPress={submitForm} />
      <AppText variant="small" tone="secondary" className="text-center">
        Lapidex sends no email, so the code is the only way to reset a password. Look for it in your password
        manager, notes or screenshots.
      </AppText>
    </AccountLayout>
  );
}
