import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <InputBox
      label={label}
      placeholder={isNarrowScreen ? t('actions.search') : label}
      value={query}
      onChangeText={onChange}
      returnKeyType="search"
      autoCapitalize="none"
      className="min-h-12 gap-2.5 border-surface bg-surface"
      leading={<Icon icon={Search} tone="muted" />}
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            label={t('actions.clearSearch')}
            variant="quiet"
            className="-mr-2"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
