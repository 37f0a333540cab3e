import type { User } from '@lapidex/domain';
import { useState } from 'react';
import { useApplication } from '@/hooks/useApplication';
import { selectUserScans } from '@/store/historyStore';
import { useCloseScreen } from './useCloseScreen';

type FormName = 'signIn' | 'signUp' | 'resetPassword';
export type SignInStep = { name: FormName | 'mergeHistory' } | { name: 'recoveryCode'; recoveryCode: string };

export interface SignInFlow {
  step: SignInStep;
  isInitialStep: boolean;
  /** The user when the flow started, such as one whose session had expired. */
  initialUser: User | null;
  /** The default value of the current form's email field. */
  email: string;
  showForm: (name: FormName, email: string) => void;
  /** Shows the next step that applies, or closes the screen. */
  completeStep: () => void;
}

/** The steps are a form, then the recovery code if there is a new one, then the offer to merge guest scans. */
export function useSignInFlow(initialStep: SignInStep): SignInFlow {
  const { session, history } = useApplication().stores;
  const closeScreen = useCloseScreen();
  const [initialUser] = useState(session.getState().user);
  const [step, setStep] = useState(initialStep);
  const [email, setEmail] = useState(initialUser?.provider === 'password' ? (initialUser.email ?? '') : '');

  function showForm(name: FormName, typedEmail: string): void {
    setEmail(typedEmail);
    setStep({ name });
  }

  function completeStep(): void {
    const { user, recoveryCode } = session.getState();
    const hasGuestScans = selectUserScans(history.getState(), null).length > 0;
    const shouldOfferMerge = hasGuestScans && user?.id !== initialUser?.id && step.name !== 'mergeHistory';
    if (recoveryCode) setStep({ name: 'recoveryCode', recoveryCode });
    else if (shouldOfferMerge) setStep({ name: 'mergeHistory' });
    else closeScreen();
  }

  return { step, isInitialStep: step.name === initialStep.name, initialUser, email, showForm, completeStep };
}
