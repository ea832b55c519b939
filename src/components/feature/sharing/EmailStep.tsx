import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useEmailForm } from '@/hooks/sharing/useSignIn';

import { FailureBanner } from './FailureBanner';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('sharing');
  const form = useEmailForm(initialEmail, onCodeSent);
  return (
    <>
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        value={form.email}
        error={form.isInvalid ? t('signIn.invalidEmail') : undefined}
        footer={form.failure && <FailureBanner failure={form.failure} />}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        keyboardType="email-address"
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={form.changeEmail}
        onSubmitEditing={() => void form.submitEmail()}
      />
      <Button label={t('signIn.sendCode')} isLoading={form.isPending} onPress={form.submitEmail} />
    </>
  );
}
