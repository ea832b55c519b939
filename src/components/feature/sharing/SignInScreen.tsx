import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignInContext } from '@/hooks/sharing/useSignIn';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInLayout } from './SignInLayout';

export function SignInScreen() {
  const { t } = useTranslation('sharing');
  const { reason, initialEmail } = useSignInContext();
  const [email, setEmail] = useState(initialEmail);
  const [step, setStep] = useState<'email' | 'code'>('email');
  const showEmailStep = () => setStep('email');

  function showCodeStep(recipientEmail: string) {
    setEmail(recipientEmail);
    setStep('code');
  }

  return step === 'email' ? (
    <SignInLayout title={t(`signIn.${reason}.title`)} message={t(`signIn.${reason}.message`)}>
      <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
    </SignInLayout>
  ) : (
    <SignInLayout
      title={t('signIn.codeTitle')}
      message={t('signIn.codeMessage')}
      email={email}
      onExit={showEmailStep}
    >
      <CodeStep email={email} onChangeEmail={showEmailStep} />
    </SignInLayout>
  );
}
