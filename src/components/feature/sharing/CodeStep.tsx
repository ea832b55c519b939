import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { navigateBack } from '@/hooks/app/navigation';
import { useBackButton } from '@/hooks/app/useDevice';
import { useCodeForm } from '@/hooks/sharing/useSignIn';
import { CODE_LENGTH } from '@/lib/sharing/signInCode';

import { CodeInput } from './CodeInput';
import { FailureBanner } from './FailureBanner';

const formatSeconds = (seconds: number) => `0:${String(seconds).padStart(2, '0')}`;

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation('sharing');
  const isScreenFocused = useIsFocused();
  const { code, failure, isVerified, ...form } = useCodeForm(email);
  const isCodeWrong = failure?.kind === 'unauthorized';

  useBackButton(onChangeEmail, isScreenFocused);
  useEffect(() => {
    if (!isVerified || !isScreenFocused) return;
    Keyboard.dismiss();
    navigateBack();
  }, [isScreenFocused, isVerified]);

  return (
    <>
      <Field
        error={isCodeWrong ? t('signIn.wrongCode') : undefined}
        footer={failure && !isCodeWrong && <FailureBanner failure={failure} />}
      >
        <CodeInput code={code} isInvalid={isCodeWrong} onChangeText={form.changeCode} />
      </Field>
      <View>
        <Button
          label={t('signIn.verify')}
          className="mb-1"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={form.isVerifying}
          onPress={() => form.verifyCode(code)}
        />
        {form.resendDelaySeconds > 0 ? (
          <View className="min-h-11 justify-center">
            <AppText variant="small" tone="muted" className="text-center">
              {t('signIn.resendCountdown', { time: formatSeconds(form.resendDelaySeconds) })}
            </AppText>
          </View>
        ) : (
          <Button
            label={t('signIn.resend')}
            variant="link"
            size="small"
            isLoading={form.isResending}
            onPress={form.resendCode}
          />
        )}
        <Button
          label={t('signIn.changeEmail')}
          variant="link"
          size="small"
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}
