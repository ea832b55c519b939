import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface NameFieldProps extends TextFieldProps {
  schema: z.ZodString;
  /** Reports a blank field as an error. */
  isSubmitted: boolean;
}

export function NameField({ schema, isSubmitted, error, ...fieldProps }: NameFieldProps) {
  const { t } = useTranslation();

  function getSchemaError() {
    const issue = schema.safeParse(fieldProps.value).error?.issues[0];
    if (issue?.code === 'too_big')
      return t('problems.nameTooLong', { maximum: Number(issue.maximum) });
    return issue && isSubmitted ? t('problems.nameRequired') : undefined;
  }

  return (
    <TextField
      autoCapitalize="sentences"
      returnKeyType="done"
      error={getSchemaError() ?? error}
      {...fieldProps}
    />
  );
}
