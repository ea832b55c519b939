import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup, SectionTitle } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountActions } from '@/hooks/sharing/useAccountActions';
import { useSessionEmail } from '@/hooks/sharing/useSession';

export function AccountSection() {
  const { t } = useTranslation('sharing');
  const email = useSessionEmail();
  const { signOut, deleteAccount } = useAccountActions();

  if (email === undefined) {
    return (
      <View className="gap-2.5">
        <SectionTitle title={t('account.title')} />
        <AppText variant="small" tone="muted">
          {t('account.signedOut')}
        </AppText>
      </View>
    );
  }
  return (
    <ListGroup title={t('account.title')}>
      <ListRow icon={Mail} label={email} />
      <ListRow icon={LogOut} label={t('account.signOut')} onPress={signOut} />
      <ListRow
        icon={Trash}
        label={t('account.delete')}
        isDestructive
        onPress={() => deleteAccount(email)}
      />
    </ListGroup>
  );
}
