import { View } from 'react-native';

const VARIANTS = {
  card: { area: 'bg-accent', waste: 'bg-waste' },
  gradient: { area: 'bg-totalsArea', waste: 'bg-totalsWaste' },
  empty: { area: 'bg-totalsDivider', waste: 'bg-totalsDivider' },
};

/** Area in teal and waste in amber, in proportion. */
export function WasteBar({
  wasteFraction,
  variant,
}: {
  wasteFraction: number;
  variant: keyof typeof VARIANTS;
}) {
  const colors = VARIANTS[variant];
  return (
    <View aria-hidden className="h-2 flex-row gap-[3px]">
      <View className={`rounded-full ${colors.area}`} style={{ flexGrow: 1 - wasteFraction }} />
      {wasteFraction > 0 && (
        <View
          className={`min-w-2 rounded-full ${colors.waste}`}
          style={{ flexGrow: wasteFraction }}
        />
      )}
    </View>
  );
}
