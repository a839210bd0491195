import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { decimalPlaces } from '@/core/decimal';
import { useTranslation } from '@/i18n';
import { FormField, type FormFieldProps } from '@/ui/FormField';

import { numbers } from '../shared/words';
import type { CheckedItem, TypedItem } from './itemForm';

/** Shows back how a spelling such as `1,234` was read, before it is saved. */
export function NumberField({
  hint,
  ...field
}: FormFieldProps<TypedItem, CheckedItem>): ReactElement {
  const { t } = useTranslation();
  const read = numbers.read(useWatch({ control: field.control, name: field.name }));
  const reading =
    read?.ambiguous &&
    t(decimalPlaces(read.value) ? 'items.readAsFraction' : 'items.readAsWhole', {
      number: numbers.editable(read.value),
    });
  return <FormField {...field} inputMode="decimal" selectTextOnFocus hint={reading || hint} />;
}
