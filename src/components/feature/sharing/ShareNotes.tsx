import Eye from 'lucide-react-native/icons/eye';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useSessionEmail } from '@/hooks/sharing/useSession';
import type { ShareActions } from '@/hooks/sharing/useShareActions';

/** Who can open the link, and which account the phone is signed in to. */
export function ShareNotes({ isShared, actions }: { isShared: boolean; actions: ShareActions }) {
  const { t } = useTranslation('sharing');
  const email = useSessionEmail();
  return (
    <View className="px-3.5">
      {isShared && (
        <View className="flex-row gap-3 pt-1">
          <Icon icon={Eye} tone="muted" />
          <AppText variant="small" tone="muted" className="flex-1">
            {t('link.visibility')}
          </AppText>
        </View>
      )}
      <View className="min-h-11 flex-row items-center gap-3">
        <Icon icon={UserRound} tone="muted" />
        <AppText variant="small" tone="muted" className="flex-1 py-2">
          {email === undefined ? t('account.notSignedIn') : t('account.signedInAs', { email })}
        </AppText>
        {email === undefined && (
          <Button
            label={t('actions.signIn')}
            variant="link"
            size="small"
            className="-mr-2"
            isDisabled={actions.isPending}
            onPress={() => void actions.requestSignIn()}
          />
        )}
      </View>
    </View>
  );
}
