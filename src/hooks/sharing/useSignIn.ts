import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import * as z from 'zod';

import { useServices, useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { CODE_LENGTH, parseCodeInput } from '@/lib/sharing/signInCode';
import { classifyApiError } from '@/services/apiError';
import { emailSchema } from '@/types/share.types';

import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

const emailFormSchema = z.object({ email: emailSchema });

type SignInReason = 'first' | 'expired' | 'otherAccount';

/** Read once, so that the screen's text stays the same while the session changes. */
export function useSignInContext(): { reason: SignInReason; initialEmail: string } {
  const [{ session, expiredEmail }] = useState(useStores().session.state.getState);
  if (expiredEmail !== null) return { reason: 'expired', initialEmail: expiredEmail };
  return { reason: session ? 'otherAccount' : 'first', initialEmail: '' };
}

export function useEmailForm(initialEmail: string, onCodeSent: (email: string) => void) {
  const form = useSchemaForm(emailFormSchema, { email: initialEmail });
  const codeRequest = useMutation({ mutationFn: useServices().accounts.requestCode });

  async function submitEmail() {
    if (codeRequest.isPending) return;
    await form.submitForm(
      (values) =>
        codeRequest.mutateAsync(values).then(
          () => true,
          () => false,
        ),
      ({ email }) => onCodeSent(email),
    );
  }

  return {
    email: form.values.email,
    isInvalid: form.isSubmitted && !emailSchema.safeParse(form.values.email).success,
    isPending: codeRequest.isPending,
    failure: codeRequest.error && classifyApiError(codeRequest.error),
    changeEmail: (email: string) => form.updateValues({ email }),
    submitEmail,
  };
}

export function useCodeForm(email: string) {
  const { t } = useTranslation('sharing');
  const { postToast } = useFeedback();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: useStores().session.signIn,
    onError: (error) => {
      // After any other failure the code can still be right, so it stays for "Verify".
      if (classifyApiError(error).kind !== 'unauthorized') return;
      setCode('');
      AccessibilityInfo.announceForAccessibility(t('signIn.wrongCode'));
    },
  });
  const codeRequest = useMutation({
    mutationFn: useServices().accounts.requestCode,
    onSuccess: () => {
      setCode('');
      restartCountdown();
      postToast({ message: t('signIn.resent') });
    },
  });
  const isVerifying = verification.isPending || verification.isSuccess;
  const requestError = verification.error ?? codeRequest.error;

  function verifyCode(enteredCode: string) {
    codeRequest.reset();
    verification.mutate({ email, code: enteredCode });
  }

  /** Submits the code as soon as it is complete. */
  function changeCode(text: string) {
    const nextCode = parseCodeInput(text, code);
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
    else verification.reset();
  }

  function resendCode() {
    if (isVerifying) return;
    verification.reset();
    codeRequest.mutate({ email });
  }

  return {
    code,
    failure: requestError && classifyApiError(requestError),
    isVerifying,
    isVerified: verification.isSuccess,
    isResending: codeRequest.isPending,
    resendDelaySeconds: remainingSeconds,
    changeCode,
    verifyCode,
    resendCode,
  };
}
