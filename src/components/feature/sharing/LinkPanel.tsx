import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import type { ShareActions } from '@/hooks/sharing/useShareActions';

export function LinkPanel({ url, actions }: { url: string; actions: ShareActions }) {
  const { t } = useTranslation('sharing');
  return (
    <>
      <Field label={t('link.label')}>
        <View className="min-h-13 justify-center rounded-control bg-surface px-3">
          <AppText variant="label" numberOfLines={1} selectable testID="share-link">
            {url.replace(/^https:\/\//, '')}
          </AppText>
        </View>
      </Field>
      <View className="flex-row flex-wrap-reverse gap-3">
        <Button
          label={t('actions.copy')}
          icon={Copy}
          variant="secondary"
          className="grow"
          isDisabled={actions.isPending}
          onPress={() => actions.copyLink(url)}
        />
        <Button
          label={t(actions.isOutdated ? 'actions.updateAndSend' : 'actions.send')}
          icon={Send}
          className="max-w-full grow-[4]"
          isDisabled={actions.isPending}
          isLoading={actions.pendingCommand === 'create'}
          onPress={() => actions.sendLink(url)}
        />
      </View>
    </>
  );
}
