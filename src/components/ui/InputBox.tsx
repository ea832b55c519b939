import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, Pressable, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/app/usePalette';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { FieldFocusContext } from './Field';
import { mergeClassNames } from './mergeClassNames';
import { SheetContext } from './SheetParts';

cssInterop(BottomSheetTextInput, { className: 'style' });

type InputComponent = ComponentType<TextInputProps & { ref: Ref<TextInput> }>;

/** The box draws the focus ring. */
const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 } as const;

export interface InputHandle {
  focus: () => void;
}

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<InputHandle>;
  /** The accessible name. */
  label: string;
  prefix?: string;
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Opens the decimal pad, and selects the text on focus. */
  isNumeric?: boolean;
  /** Shows the value as the large figure of its screen. */
  isLarge?: boolean;
}

export function InputBox({
  ref,
  label,
  prefix,
  suffix,
  leading,
  trailing,
  isInvalid = false,
  isNumeric = false,
  isLarge = false,
  className,
  autoFocus = false,
  selectTextOnFocus = isNumeric,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const reportFocus = use(FieldFocusContext);
  const sheet = use(SheetContext);
  // A sheet moves above the keyboard only for its own input component.
  const Input = (sheet ? BottomSheetTextInput : TextInput) as InputComponent;

  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  // A keyboard that opens during a sheet's animation can leave the sheet behind it.
  const isReadyForAutoFocus = autoFocus && sheet?.isOpen === true;
  useEffect(() => {
    // The user can have chosen another field during the animation.
    const focusedInput: unknown = TextInput.State.currentlyFocusedInput();
    if (isReadyForAutoFocus && !focusedInput) inputRef.current?.focus();
  }, [isReadyForAutoFocus]);

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    reportFocus(hasFocus);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      className={mergeClassNames(
        'min-h-13 flex-row items-center gap-1 rounded-control border border-border bg-card px-[11px]',
        className,
        isFocused && 'border-2 border-accent px-2.5',
        isInvalid && 'border-2 border-danger px-2.5',
      )}
    >
      {leading}
      {prefix !== undefined && (
        <AppText variant="heading" tone="muted">
          {prefix}
        </AppText>
      )}
      <Input
        ref={inputRef}
        aria-label={label}
        autoFocus={autoFocus && !sheet}
        keyboardType={isNumeric ? 'decimal-pad' : 'default'}
        // On Android this prop selects again at the next layout, which can be in mid-typing.
        selectTextOnFocus={selectTextOnFocus && Platform.OS === 'ios'}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        selectionHandleColor={palette.accent}
        // iOS lightens the colour itself, and also uses it for the caret.
        selectionColor={Platform.OS === 'ios' ? palette.accent : palette.floor}
        style={NO_OUTLINE}
        className={mergeClassNames(
          'min-h-11 w-0 flex-1 p-0 text-[1.0625rem] text-foreground',
          isNumeric ? 'font-title' : 'font-label',
          isLarge && 'min-h-14 text-center text-[2.25rem]',
          !inputProps.value && 'font-body',
        )}
        onFocus={(event) => {
          changeFocus(true);
          if (selectTextOnFocus) inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          changeFocus(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {suffix !== undefined && (
        <AppText variant={isLarge ? 'title' : 'small'} tone="muted">
          {suffix}
        </AppText>
      )}
      {trailing}
    </Pressable>
  );
}
