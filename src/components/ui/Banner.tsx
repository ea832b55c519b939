import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/app/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { TINTS, type Tint } from './Tag';

interface BannerProps {
  title: string;
  message?: string;
  tint: Tint;
  icon?: LucideIcon;
  actions?: readonly { label: string; onPress: () => unknown }[];
}

export function Banner({ title, message, tint, icon, actions = [] }: BannerProps) {
  const { className, tone } = TINTS[tint];
  useAnnouncement(title);
  return (
    <View className={`gap-2.5 rounded-card p-3.5 ${className}`}>
      <View accessible role="alert" className="flex-row items-center gap-3">
        {icon && <Icon icon={icon} tone={tone} />}
        <View className="flex-1">
          <AppText variant="label" tone={tone} className="font-title">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="small" tone={tone}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="plain" size="small" className="grow" />
          ))}
        </View>
      )}
    </View>
  );
}
