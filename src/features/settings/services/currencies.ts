import { compareStrings } from '@guidetally/domain/collections';
import { matchesSearch } from '@guidetally/domain/text';
import { data as isoCurrencies } from 'currency-codes';

/** Metals, bond units and test codes, in which no one is paid. */
const NON_MONETARY_CODE = /^X(AG|AU|B.|DR|PD|PT|SU|TS|UA|XX)$/;

/** Returns the ISO 4217 currencies whose code, name or country matches, an exact code first. */
export function searchCurrencies(query: string, currentCode: string) {
  const leadingCode = query.trim().toUpperCase() || currentCode;
  const getSortKey = (code: string) => (code === leadingCode ? '' : code);
  return isoCurrencies
    .filter(
      ({ code, currency, countries }) =>
        !NON_MONETARY_CODE.test(code) &&
        matchesSearch([code, currency, ...countries].join(' '), query),
    )
    .sort((left, right) => compareStrings(getSortKey(left.code), getSortKey(right.code)));
}
