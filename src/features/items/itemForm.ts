import * as z from 'zod';

import { cleanScan } from '@/core/barcode';
import type { Payload } from '@/core/changes';
import { type Decimal, subtractQuantities } from '@/core/decimal';
import type { Item } from '@/core/model';

import { formRules, numbers } from '../shared/words';

/** A number as typed, in any locale's spelling. Blank gives `blank`. */
function typedNumber<Blank extends Decimal | null>(
  rule: z.ZodType<Decimal, string | number>,
  blank: Blank,
): z.ZodType<Decimal | Blank, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return blank;
    const parsed = rule.safeParse(numbers.read(text)?.value ?? '');
    for (const { message } of parsed.error?.issues ?? [])
      context.addIssue({ code: 'custom', message });
    return parsed.data ?? z.NEVER;
  });
}

export const itemFormSchema = z.object({
  name: formRules.name,
  quantity: typedNumber(formRules.quantity(), null).pipe(
    formRules.quantity() as z.ZodType<Decimal, Decimal | null>,
  ),
  unitPrice: typedNumber(formRules.price, '0'),
  minLevel: typedNumber(formRules.quantity(), null),
  barcode: z.string().transform(cleanScan).pipe(formRules.barcode),
  tags: z.string().transform((text, context) => {
    const parsed = formRules.tags.safeParse(text.split(','));
    // The field is one text, so a single tag's problem belongs to the whole of it.
    if (parsed.error)
      context.addIssue({ code: 'custom', message: parsed.error.issues[0]?.message });
    return parsed.data ?? z.NEVER;
  }),
  notes: formRules.notes,
});

export type TypedItem = z.input<typeof itemFormSchema>;
export type CheckedItem = z.output<typeof itemFormSchema>;

export function typedItem(item: Item | undefined, barcode = ''): TypedItem {
  return {
    name: item?.name ?? '',
    quantity: numbers.editable(item?.quantity ?? '1'),
    unitPrice: item && item.unitPrice !== '0' ? numbers.editable(item.unitPrice) : '',
    minLevel: item?.minLevel ? numbers.editable(item.minLevel) : '',
    barcode: item?.barcode ?? barcode,
    tags: item?.tags.join(', ') ?? '',
    notes: item?.notes ?? '',
  };
}

/**
 * Only what the user changed since the form opened, with quantity as a delta, so that a
 * colleague's edits in the meantime stand. Null when nothing changed.
 */
export function editedFields(
  opened: Item,
  typed: TypedItem,
  checked: CheckedItem,
): Payload<'item', 'update'> | null {
  const before = typedItem(opened);
  const touched = (field: keyof TypedItem): boolean => typed[field] !== before[field];
  const edits = {
    ...(touched('name') && { name: checked.name }),
    ...(touched('unitPrice') && { unitPrice: checked.unitPrice }),
    ...(touched('minLevel') && { minLevel: checked.minLevel }),
    ...(touched('barcode') && { barcode: checked.barcode }),
    ...(touched('tags') && { tags: checked.tags }),
    ...(touched('notes') && { notes: checked.notes }),
    ...(checked.quantity !== opened.quantity && {
      quantityDelta: subtractQuantities(checked.quantity, opened.quantity),
    }),
  };
  return Object.keys(edits).length ? { id: opened.id, ...edits } : null;
}
