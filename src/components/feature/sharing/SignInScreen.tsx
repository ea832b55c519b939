import { useState } from 'react';

import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useSignInContext } from '@/hooks/sharing/useSignIn';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const { reason, initialEmail } = useSignInContext();
  const [email, setEmail] = useState(initialEmail);
  const [step, setStep] = useState<'email' | 'code'>('email');
  const showEmailStep = () => setStep('email');

  function showCodeStep(recipientEmail: string) {
    setEmail(recipientEmail);
    setStep('code');
  }

  return (
    <Screen header={<ScreenHeader onExit={step === 'code' ? showEmailStep : undefined} />}>
      {step === 'email' ? (
        <EmailStep reason={reason} initialEmail={email} onCodeSent={showCodeStep} />
      ) : (
        <CodeStep email={email} onChangeEmail={showEmailStep} />
      )}
    </Screen>
  );
}
