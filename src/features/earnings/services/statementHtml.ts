import type { Day, DayRange } from '@guidetally/domain/calendar';
import type { Statement, StatementAmounts } from '@guidetally/domain/earnings/statement';
import { getOverpayment } from '@guidetally/domain/pay';
import type { SettingsFields, Tour } from '@guidetally/domain/records/types';
import escapeHtml from 'escape-html';
import { lightColors } from '../../../shared/design/tokens';
import type { Formatter } from '../../../shared/format/formatter';
import { describePayFormula, formatCount, joinDetails } from '../../../shared/format/phrases';

export interface StatementPage extends Pick<SettingsFields, 'guideName' | 'paymentDetails'> {
  statement: Statement;
  operatorName: string;
  range: DayRange;
  issuedOn: Day;
}

const { text, secondaryText, line, primary } = lightColors;

const STYLES = `
  @page { size: A4; margin: 17mm 15mm; @bottom-right { content: counter(page) " / " counter(pages); font: 9pt sans-serif; } }
  body { margin: 0; color: ${text}; font: 10pt/1.4 Roboto, -apple-system, Helvetica, Arial, sans-serif; }
  h1 { margin: 0; color: ${primary}; font-size: 22pt; }
  h2, small, thead th { margin: 0; color: ${secondaryText}; font-size: 9pt; font-weight: normal; }
  p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  .columns { display: flex; gap: 12mm; margin: 7mm 0; break-inside: avoid; }
  .columns > div { flex: 1; }
  .party { font-size: 12pt; font-weight: bold; }
  .due { font-size: 18pt; font-weight: bold; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 1.8mm 3mm 1.8mm 0; border-bottom: 1px solid ${line}; text-align: left; vertical-align: top; white-space: nowrap; }
  thead th, .total > * { border-bottom: 2px solid ${primary}; }
  .total { font-weight: bold; }
  .amount { padding-right: 0; padding-left: 3mm; text-align: right; font-variant-numeric: tabular-nums; }
`;

function renderAmounts(
  format: Formatter,
  { pay, expenses, collected, balance }: StatementAmounts,
): string {
  return [pay, expenses, collected, balance]
    .map((amount) => `<td class="amount">${format.formatAmount(amount)}</td>`)
    .join('');
}

function renderTour(format: Formatter, tour: Tour): string {
  const overpayment = getOverpayment(tour);
  const details = joinDetails(
    describePayFormula(format, tour),
    overpayment > 0 && `${format.formatAmount(overpayment)} overpaid`,
  );
  return `<td>${format.formatDay(tour.date)}<br><small>${format.formatClockTime(tour.meetingTime)}</small></td>
    <td><p>${escapeHtml(tour.title)}</p><p><small>${details}</small></p></td>`;
}

/** Renders a statement for printing. Notes and tips are private, and never appear. */
export function renderStatementHtml(format: Formatter, page: StatementPage): string {
  const {
    statement: { lines, totals },
    guideName,
    operatorName,
    paymentDetails,
  } = page;
  const period = format.formatDayRange(page.range);
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Statement, ${escapeHtml(operatorName)}, ${period}</title><style>${STYLES}</style></head>
<body>
  <h1>Statement</h1>
  <p>${period} · issued ${format.formatDay(page.issuedOn)}</p>
  <div class="columns">
    ${guideName && `<div><h2>From</h2><p class="party">${escapeHtml(guideName)}</p></div>`}
    <div><h2>To</h2><p class="party">${escapeHtml(operatorName)}</p></div>
  </div>
  <table>
    <thead><tr>
      <th>Date</th><th>Tour</th><th class="amount">Pay</th><th class="amount">Expenses</th>
      <th class="amount">Collected</th><th class="amount">Balance</th>
    </tr></thead>
    <tbody>
      ${lines.map((row) => `<tr>${renderTour(format, row.tour)}${renderAmounts(format, row)}</tr>`).join('\n')}
      <tr class="total"><th colspan="2">Total, ${formatCount(lines.length, 'tour')}</th>${renderAmounts(format, totals)}</tr>
    </tbody>
  </table>
  <div class="columns">
    <div>${paymentDetails && `<h2>Payment details</h2><p>${escapeHtml(paymentDetails)}</p>`}</div>
    <div class="amount"><h2>Balance due</h2><p class="due">${format.formatAmount(totals.balance)}</p></div>
  </div>
</body>
</html>`;
}
