import { createContext, use } from 'react';

import { PALETTES } from '@/theme/tokens';

export const PaletteContext = createContext(PALETTES.light);

/** The current colours, for SVG and for props that take no class name. */
export const usePalette = () => use(PaletteContext);
