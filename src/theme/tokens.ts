const LIGHT_PALETTE = {
  background: '#ffffff',
  surface: '#f5f7f8',
  card: '#ffffff',
  raised: '#ffffff',
  border: '#e5e7eb',
  foreground: '#111827',
  muted: '#5f6b7a',
  accent: '#0f766e',
  onAccent: '#ffffff',
  accentSurface: '#e3f8f4',
  waste: '#f59e0b',
  wasteText: '#92400e',
  wasteSurface: '#fef3c7',
  danger: '#b91c1c',
  dangerSurface: '#fee2e2',
  floor: '#c5f1e8',
  wall: '#134e4a',
  sharedWall: '#7fb5ae',
  grid: '#cfd8dc',
  scrim: '#03071299',
  toast: '#111827',
  totalsStart: '#0f766e',
  totalsEnd: '#0b3f3c',
  totalsText: '#ffffff',
  totalsLabel: '#d5f7f1',
  totalsDivider: '#ffffff26',
  totalsArea: '#5eead4',
  totalsWaste: '#fbbf24',
  totalsWasteText: '#fde68a',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#030712',
  surface: '#111827',
  card: '#161e2e',
  raised: '#2b3547',
  border: '#2b3547',
  foreground: '#f3f4f6',
  muted: '#9ca3af',
  accent: '#2dd4bf',
  onAccent: '#030712',
  accentSurface: '#0c2f30',
  waste: '#fbbf24',
  wasteText: '#fbbf24',
  wasteSurface: '#3b2a0a',
  danger: '#f87171',
  dangerSurface: '#3f1518',
  floor: '#114845',
  wall: '#99f6e4',
  sharedWall: '#3d8f86',
  grid: '#2b3547',
  scrim: '#000000b3',
  toast: '#2b3547',
  totalsStart: '#115e59',
  totalsEnd: '#072c2b',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** One family per weight: Android falls back to the system font when `fontWeight` is set. */
export const FONT_FAMILIES = {
  medium: 'Quicksand_500Medium',
  semibold: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
};

export const RADII_PX = { control: 14, card: 20, totals: 24, sheet: 28 };

export const SHADOWS = {
  raised: { boxShadow: '0 1px 3px rgba(3, 7, 18, 0.14)' },
  floating: { boxShadow: '0 6px 16px rgba(3, 7, 18, 0.22)' },
};

export const GUTTER_PX = 16;
export const TRANSITION_MS = 160;
