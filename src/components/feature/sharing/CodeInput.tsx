import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldFocusContext } from '@/components/ui/Field';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { CODE_LENGTH } from '@/lib/sharing/signInCode';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/**
 * One invisible input covers the digit boxes, so that autofill, paste and screen readers see one
 * field. Its opacity is not 0, at which iOS sends it no touches. It has no `maxLength`, which would
 * cut pasted text, and no `caretHidden`, which turns off Android's paste menu.
 */
export function CodeInput({ code, isInvalid, onChangeText }: CodeInputProps) {
  const { t } = useTranslation('sharing');
  const reportFocus = use(FieldFocusContext);
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    reportFocus(hasFocus);
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, digitIndex) => (
          <View key={digitIndex} className="min-h-15 flex-1 items-center justify-center">
            <View
              className={mergeClassNames(
                'absolute inset-0 rounded-control border border-border bg-card',
                isFocused && digitIndex === code.length && 'border-2 border-accent',
                isInvalid && 'border-danger',
              )}
            />
            <AppText variant="title" className="text-2xl">
              {code.charAt(digitIndex)}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code')}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        className="absolute inset-0 text-transparent opacity-[0.02]"
        style={{ outlineStyle: 'solid', outlineWidth: 0 }}
        onChangeText={onChangeText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
      />
    </View>
  );
}
