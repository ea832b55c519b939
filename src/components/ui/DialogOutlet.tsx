import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { useBackButton } from '@/hooks/app/useDevice';
import { useActiveDialog } from '@/hooks/app/useOverlays';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Panel } from './Panel';

/** Shows the requested dialog above `children`. */
export function DialogOutlet({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dialog = useActiveDialog();
  const cancelDialog = () => dialog?.close(null);

  useBackButton(cancelDialog, dialog !== null);
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={dialog !== null}>
        {children}
      </View>
      {dialog && (
        <Overlay role="alertdialog" label={dialog.title} onDismiss={cancelDialog}>
          <Panel className="m-auto max-h-[86%] w-[88%] max-w-96 rounded-sheet">
            <ScrollView contentContainerClassName="gap-2 p-5" alwaysBounceVertical={false}>
              <AppText role="heading" variant="title">
                {dialog.title}
              </AppText>
              <AppText tone="muted" className="mb-3">
                {dialog.message}
              </AppText>
              {dialog.choices.map(({ value, label, variant }, choiceIndex) => (
                <Button
                  key={value}
                  label={label}
                  variant={variant}
                  onPress={() => dialog.close(choiceIndex)}
                />
              ))}
              <Button
                label={dialog.cancelLabel ?? t('actions.cancel')}
                variant="secondary"
                onPress={cancelDialog}
              />
            </ScrollView>
          </Panel>
        </Overlay>
      )}
    </>
  );
}
