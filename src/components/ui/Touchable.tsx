import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

interface TouchableProps extends Omit<PressableProps, 'children'> {
  /** The accessible name. */
  label: string;
  children?: ReactNode;
}

/** The base of every control: a role, a name, a pressed state and a 44-point minimum size. */
export function Touchable({
  label,
  role = 'button',
  className,
  disabled,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={mergeClassNames(
        'min-h-11 min-w-11 active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
