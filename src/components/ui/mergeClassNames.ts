import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { RADII_PX } from '@/theme/tokens';

const resolveConflicts = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(RADII_PX) } },
});

/** Joins class names. Of two classes that set the same property, the later one wins. */
export const mergeClassNames = (...classNames: ClassValue[]) => resolveConflicts(clsx(classNames));
