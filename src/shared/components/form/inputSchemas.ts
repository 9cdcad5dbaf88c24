import { AMOUNT_ERROR_MESSAGES, parseTypedAmount } from '@guidetally/domain/money';
import { narrowFullWidth } from '@guidetally/domain/text';
import { z } from 'zod';
import type { DeviceLocale } from '../../ports';

/** Trims typed text before a record's field schema checks it. */
export function createTextInput(fieldSchema: z.ZodType<string, string | undefined>) {
  return z
    .string()
    .transform((text): string | undefined => text.trim())
    .pipe(fieldSchema);
}

/** Reads typed digits. Anything else fails with the field schema's own message. */
export function createIntegerInput(fieldSchema: z.ZodType<number, number>) {
  return z
    .string()
    .transform(narrowFullWidth)
    .transform((text) => (/^\d+$/.test(text.trim()) ? Number(text) : NaN))
    .pipe(fieldSchema);
}

/** Reads a typed amount into hundredths. With `isOptional`, blank text is 0. */
export function createAmountInput(locale: DeviceLocale, { isOptional = false } = {}) {
  return z.string().transform((text, context) => {
    const parsed = parseTypedAmount(text, locale.groupingSeparator);
    if ('cents' in parsed) return parsed.cents;
    if (parsed.error === 'empty' && isOptional) return 0;
    context.addIssue(AMOUNT_ERROR_MESSAGES[parsed.error]);
    return z.NEVER;
  });
}
