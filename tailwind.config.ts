import type { Config } from 'tailwindcss';

import { FONT_FAMILIES, PALETTES, RADII_PX } from './src/theme/tokens';

const REM_PX = 16;

/** Font size and line height in points. */
const TYPE_SCALE: Record<string, [number, number]> = {
  xs: [12, 16],
  sm: [14, 19],
  base: [16, 22],
  lg: [17, 22],
  xl: [20, 26],
  '2xl': [26, 32],
  '3xl': [30, 37],
  '4xl': [32, 39],
};

function mapValues<Input, Output>(
  record: Record<string, Input>,
  mapValue: (value: Input, key: string) => Output,
) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

export default {
  content: { relative: true, files: ['./src/{app,components}/**/*.tsx', '!./src/**/*.test.tsx'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no type declarations.
  presets: [require('nativewind/preset') as Config],
  darkMode: 'class',
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.light, (_, name) => `var(--${name})`),
    },
    fontFamily: {
      body: FONT_FAMILIES.medium,
      label: FONT_FAMILIES.semibold,
      title: FONT_FAMILIES.bold,
    },
    // Text is in rem and spacing is in px, so that a larger text size leaves the spacing alone.
    fontSize: mapValues(TYPE_SCALE, ([size, lineHeight]): [string, string] => [
      `${size / REM_PX}rem`,
      `${lineHeight / REM_PX}rem`,
    ]),
    spacing: {
      px: '1px',
      ...Object.fromEntries(Array.from({ length: 193 }, (_, step) => [step / 2, `${step * 2}px`])),
    },
    borderRadius: {
      md: '6px',
      xl: '12px',
      full: '9999px',
      ...mapValues(RADII_PX, (radius) => `${radius}px`),
    },
  },
} satisfies Config;
