import { DEFAULT_TOUR_FIELDS } from '@guidetally/domain/records/defaults';
import { foldText } from '@guidetally/domain/text';
import { formatMinutes } from '../../../../shared/format/phrases';

export const DEFAULT_TITLE = 'Tour';

/** Each field, what it is without a column, and the folded headers that match it, best first. */
export const COLUMNS = {
  date: {
    label: 'Date',
    fallback: 'required',
    headers: 'date|tour date|start date|datum|data|fecha|when|day|giorno|jour|dia|tag',
  },
  time: {
    label: 'Meeting time',
    fallback: DEFAULT_TOUR_FIELDS.meetingTime,
    headers:
      'meeting time|start time|time|start|starts|begin|from|uhrzeit|zeit|beginn|ora|orario|inizio|heure|debut|hora|inicio',
  },
  title: {
    label: 'Title',
    fallback: `“${DEFAULT_TITLE}”`,
    headers:
      'title|tour|tour name|tour title|subject|service|excursion|activity|event|titel|fuhrung|titolo|visita|servizio|titre|visite|titulo|name|description',
  },
  operator: {
    label: 'Operator',
    fallback: 'the one you choose',
    headers:
      'operator|tour operator|operator name|agency|company|client|customer|veranstalter|agentur|auftraggeber|kunde|operatore|agenzia|cliente|operateur|agence|operador|agencia',
  },
  duration: {
    label: 'Duration',
    fallback: formatMinutes(DEFAULT_TOUR_FIELDS.durationMin),
    headers:
      'duration|duration min|duration minutes|duration in minutes|duration hours|minutes|mins|min|hours|hrs|length|dauer|minuten|stunden|durata|minuti|ore|duree|heures|duracion|horas',
  },
  endTime: {
    label: 'End time',
    fallback: '',
    headers: 'end time|end|ends|finish|until|to|ende|bis|fine|fin',
  },
  participants: {
    label: 'Participants',
    fallback: '0',
    headers:
      'participants|pax|people|guests|persons|group size|number of participants|teilnehmer|personen|partecipanti|persone|personnes|participantes|personas',
  },
  pay: {
    label: 'Pay',
    fallback: 'the rate, or the operator’s default',
    headers:
      'pay|pay amount|total pay|earned|earnings|fee|amount|total|price|income|honorar|betrag|preis|compenso|importo|prezzo|montant|prix|importe|precio',
  },
  payType: { label: 'Pay type', fallback: '', headers: 'pay type|rate type' },
  rate: {
    label: 'Rate',
    fallback: '',
    headers:
      'pay rate|rate|hourly rate|rate per hour|rate per person|rate per participant|price per person|tarif|tariffa|tarifa',
  },
  collected: {
    label: 'Collected',
    fallback: '',
    headers:
      'amount collected|collected|amount received|amount paid|received|paid|bezahlt|erhalten|incassato|pagato|paye|pagado|cobrado',
  },
  paymentStatus: { label: 'Payment status', fallback: '', headers: 'payment status|paid|payment' },
  status: {
    label: 'Booking status',
    fallback: '',
    headers: 'booking status|status|stato|statut|estado',
  },
  cancellationFee: { label: 'Cancellation fee', fallback: '', headers: 'cancellation fee' },
  tips: { label: 'Tips', fallback: '', headers: 'tips|tip|trinkgeld|mance|pourboires|propinas' },
  expenses: { label: 'Expenses', fallback: '', headers: 'expenses|auslagen|spese|frais|gastos' },
  expensesRepaid: { label: 'Expenses repaid', fallback: '', headers: 'expenses repaid' },
  meetingPoint: {
    label: 'Meeting point',
    fallback: '',
    headers:
      'meeting point|meeting place|location|place|where|treffpunkt|ort|luogo|ritrovo|punto d incontro|lieu|rendez vous|lugar|punto de encuentro',
  },
  notes: {
    label: 'Notes',
    fallback: '',
    headers: 'notes|note|comments|comment|remarks|description|notizen|bemerkungen|remarques|notas',
  },
} as const;

export type ColumnName = keyof typeof COLUMNS;
/** The index of the column that fills each field. */
export type ColumnMapping = Partial<Record<ColumnName, number>>;

export const COLUMN_NAMES = Object.keys(COLUMNS) as ColumnName[];

/** Reduces `Duration (min)`, `PAY_EUR` or `meetingTime` to its letters, without unit or currency. */
function normalizeHeader(header: string): string {
  return foldText(header)
    .replace(/_/g, ' ')
    .replace(/[([].*|\b(in )?(eur|euro|usd|gbp|chf)\b/g, '')
    .replace(/[^a-z]/g, '');
}

/** Matches fields to columns by header. No column fills two fields. */
export function matchColumns(headers: readonly string[]): ColumnMapping {
  const unusedHeaders = headers.map(normalizeHeader);
  const mapping: ColumnMapping = {};
  for (const name of COLUMN_NAMES) {
    const header = COLUMNS[name].headers
      .replace(/ /g, '')
      .split('|')
      .find((alias) => unusedHeaders.includes(alias));
    if (header === undefined) continue;
    const index = unusedHeaders.indexOf(header);
    mapping[name] = index;
    unusedHeaders[index] = '';
  }
  return mapping;
}
