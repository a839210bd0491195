import { createFieldRules } from '@/core/fields';
import { describeRemarks, type Remark, RULE_MESSAGES, type Say } from '@/core/messages';
import { createNumberText } from '@/core/numberText';
import type { SpelledTotals } from '@/core/totals';
import { deviceLocale, i18n, t } from '@/i18n';
import { ApiError } from '@/services/api/client';
import { troubleOf } from '@/services/sync/retry';
import { showToast } from '@/ui/toast';

/** The rules bring their own English, which a translation overrides under `rules.<code>`. */
export const say: Say = (code, params) =>
  i18n.t(`rules.${code}`, { defaultValue: RULE_MESSAGES[code], replace: params ?? {} });

export const formRules = createFieldRules(say);
export const numbers = createNumberText(deviceLocale);

export function sayRemarks(...remarks: Remark[]): string {
  return describeRemarks(remarks, say);
}

export function sayError(error: unknown): string {
  if (error instanceof ApiError && error.status !== null) return error.message;
  return t(`sync.${troubleOf(error)}`);
}

/** Shows why an edit was refused, if it was. Returns whether it went through. */
export function accepted(refusal: Remark | null): boolean {
  if (refusal) showToast({ message: sayRemarks(refusal), tone: 'danger' });
  return refusal === null;
}

/** The quiet line under a folder's or an inventory's name: `3 items · $30.00`. */
export function sayTotals({ itemCount, totalValue }: SpelledTotals, currency: string): string {
  const figure = numbers.quantity(String(itemCount));
  const items = t('folders.itemCount', { count: itemCount, figure });
  return `${items} · ${numbers.money(totalValue, currency)}`;
}
