import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { ShareActions } from '@/hooks/sharing/useShareActions';

import { FailureBanner } from './FailureBanner';

export function ShareFooter({ isShared, actions }: { isShared: boolean; actions: ShareActions }) {
  const { t } = useTranslation('sharing');
  const { failure, isOutdated, isPending, pendingCommand, runCommand, runAfterSignIn } = actions;

  function listRecoveryActions() {
    if (failure?.kind === 'forbidden') {
      return [
        { label: t('actions.switchAccount'), onPress: () => runAfterSignIn(failure.command) },
      ];
    }
    if (failure?.kind === 'notFound') {
      return [{ label: t('actions.createNew'), onPress: () => runCommand('create') }];
    }
    return [];
  }

  return (
    <>
      {failure && <FailureBanner failure={failure} actions={listRecoveryActions()} />}
      {isShared ? (
        <View className="flex-row flex-wrap gap-2">
          {!isOutdated && (
            <Button
              label={t('actions.update')}
              variant="secondary"
              className="grow"
              isDisabled={isPending}
              isLoading={pendingCommand === 'update'}
              onPress={() => runCommand('update')}
            />
          )}
          <Button
            label={t('actions.revoke')}
            variant="danger"
            className="grow"
            isDisabled={isPending}
            isLoading={pendingCommand === 'revoke'}
            onPress={() => void actions.stopSharing()}
          />
        </View>
      ) : (
        <Button
          label={t('actions.create')}
          icon={Link}
          isLoading={isPending}
          onPress={() => runCommand('create')}
        />
      )}
    </>
  );
}
