import { sumBy } from '../collections';
import type { Cents } from '../money';
import { getDebt } from '../pay';
import type { Tour } from '../records/types';

/** `pay` + `expenses` − `collected` = `balance`. */
export interface StatementAmounts {
  pay: Cents;
  expenses: Cents;
  collected: Cents;
  balance: Cents;
}

export interface Statement {
  lines: (StatementAmounts & { tour: Tour })[];
  totals: StatementAmounts;
}

/** Lists what an operator is billed for `tours`. Tentative tours are left out. */
export function buildStatement(tours: readonly Tour[]): Statement {
  const lines = tours
    .filter(({ bookingStatus }) => bookingStatus !== 'tentative')
    .map((tour) => {
      const { payAmount: pay, expenses } = tour;
      const balance = getDebt(tour);
      return { tour, pay, expenses, collected: pay + expenses - balance, balance };
    });
  const sumColumn = (column: keyof StatementAmounts) => sumBy(lines, (line) => line[column]);
  return {
    lines,
    totals: {
      pay: sumColumn('pay'),
      expenses: sumColumn('expenses'),
      collected: sumColumn('collected'),
      balance: sumColumn('balance'),
    },
  };
}
