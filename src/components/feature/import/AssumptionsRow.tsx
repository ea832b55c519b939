import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface AssumptionsRowProps {
  title: string;
  messages: readonly string[];
}

export function AssumptionsRow({ title, messages }: AssumptionsRowProps) {
  return (
    <View accessible className="gap-1 px-3.5 py-3">
      <AppText variant="heading" className="text-base">
        {title}
      </AppText>
      {messages.map((message) => (
        <View key={message} className="flex-row gap-2">
          <AppText aria-hidden variant="label" tone="accent">
            •
          </AppText>
          <AppText variant="small" tone="muted" className="flex-1">
            {message}
          </AppText>
        </View>
      ))}
    </View>
  );
}
