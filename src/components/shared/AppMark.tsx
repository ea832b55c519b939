import { Path, Rect, Svg } from 'react-native-svg';

import { APP_MARK } from '@/theme/appMark';

export function AppMark({ sizePx }: { sizePx: number }) {
  return (
    <Svg width={sizePx} height={sizePx} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={APP_MARK.backgroundColor} />
      {APP_MARK.paths.map((path) => (
        <Path key={path.d} {...path} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </Svg>
  );
}
