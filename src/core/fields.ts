import * as z from 'zod';

import {
  compareDecimals,
  type Decimal,
  decimalPlaces,
  isNegative,
  negate,
  PRICE_SCALE,
  QUANTITY_SCALE,
  toDecimal,
} from './decimal';
import { LIMITS } from './limits';
import { type Say, sayInEnglish } from './messages';

type TextRule = z.ZodType<string, string>;
type DecimalRule = z.ZodType<Decimal, string | number>;

/** The rule for each thing a person can type, shared by the forms and the server. */
export interface FieldRules {
  name: TextRule;
  shortName: TextRule;
  inventoryName: TextRule;
  notes: TextRule;
  fieldText: TextRule;
  movementNote: TextRule;
  /** Blank means no barcode. */
  barcode: z.ZodType<string | null, string>;
  tags: z.ZodType<string[], string[]>;
  currency: TextRule;
  email: TextRule;
  newPassword: TextRule;
  price: DecimalRule;
  quantityDelta: DecimalRule;
  quantity(places?: number): DecimalRule;
}

export const idRule = z.guid('Ids are UUIDs.').toLowerCase();

export function createFieldRules(say: Say): FieldRules {
  const text = (max: number): z.ZodString =>
    z
      .string({ error: ({ input }) => (input === undefined ? say('text_required') : undefined) })
      .trim()
      .refine((value) => hasAtMost(value, max), say('text_too_long', { max }))
      // PostgreSQL cannot hold NUL in text.
      .refine((value) => !value.includes('\0'), say('text_unstorable'));
  const requiredText = (max: number): TextRule => text(max).min(1, say('text_required'));

  function amountProblem(value: Decimal, places: number): string | null {
    if (isNegative(value)) return say('number_negative');
    if (decimalPlaces(value) > places) {
      return places ? say('too_many_decimals', { max: places }) : say('not_a_whole_number');
    }
    const tooLarge = value.length > 20 || compareDecimals(value, String(LIMITS.amount)) > 0;
    return tooLarge ? say('number_too_large', { max: LIMITS.amount }) : null;
  }

  const amount = (places: number, { signed = false } = {}): DecimalRule =>
    z.union([z.string(), z.number()], say('not_a_number')).transform((input, context) => {
      const value = toDecimal(String(input).trim());
      const problem =
        value === null
          ? say('not_a_number')
          : amountProblem(signed && isNegative(value) ? negate(value) : value, places);
      if (problem !== null) context.addIssue({ code: 'custom', message: problem });
      return value ?? z.NEVER;
    });

  return {
    name: requiredText(LIMITS.name),
    shortName: requiredText(LIMITS.shortName),
    inventoryName: requiredText(LIMITS.inventoryName),
    notes: text(LIMITS.notes),
    fieldText: text(LIMITS.fieldText),
    movementNote: text(LIMITS.movementNote),
    barcode: text(LIMITS.barcode).transform((code) => code || null),
    tags: z
      .array(text(LIMITS.shortName))
      .transform((tags) => [...new Set(tags.filter(Boolean))])
      .refine((tags) => tags.length <= LIMITS.tags, say('too_many_tags', { max: LIMITS.tags })),
    currency: z
      .string(say('not_a_currency'))
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, say('not_a_currency')),
    email: text(LIMITS.email)
      .toLowerCase()
      .regex(/^[^\s@]+@[^\s@]+$/, say('not_an_email')),
    newPassword: z
      .string(say('text_required'))
      .min(LIMITS.passwordMin, say('password_too_short', { min: LIMITS.passwordMin }))
      .max(LIMITS.passwordMax, say('text_too_long', { max: LIMITS.passwordMax })),
    price: amount(PRICE_SCALE),
    quantityDelta: amount(QUANTITY_SCALE, { signed: true }),
    quantity: (places = QUANTITY_SCALE) => amount(places),
  };
}

export const fieldRules = createFieldRules(sayInEnglish);

/** Names the field before each problem: `name: Fill this in.` */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message))
    .join(' ');
}

/** Counts as people do, so that an emoji is one character and not two. */
function hasAtMost(text: string, max: number): boolean {
  return text.length <= max || (text.length <= max * 2 && [...text].length <= max);
}
