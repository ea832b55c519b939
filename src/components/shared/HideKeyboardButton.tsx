import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

/** The iOS decimal pad has no key that closes it. */
export function HideKeyboardButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={KeyboardOff}
      label={t('actions.hideKeyboard')}
      onPress={() => Keyboard.dismiss()}
    />
  );
}
