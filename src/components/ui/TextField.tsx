import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps
  extends InputBoxProps, Pick<FieldProps, 'error' | 'hint' | 'footer'> {
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
}

export function TextField({
  error,
  hint,
  footer,
  isLabelHidden = false,
  className,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field
      label={isLabelHidden ? undefined : inputProps.label}
      error={error}
      hint={hint}
      footer={footer}
      className={className}
    >
      <InputBox isInvalid={error !== undefined} {...inputProps} />
    </Field>
  );
}
