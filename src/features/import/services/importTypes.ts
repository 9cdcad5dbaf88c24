import type {
  CommitmentFields,
  CommitmentType,
  Operator,
  OperatorFields,
  Template,
  TourFields,
} from '@guidetally/domain/records/types';
import type { ColumnMapping } from './spreadsheet/columns';
import type { DateOrder } from './spreadsheet/dateCells';

/** What a group of calendar events becomes. */
export type GroupChoice = 'tour' | CommitmentType | 'skip';

/** The guide's answers in the preview. */
export interface ImportOptions {
  /** For tours that get no operator from the file or their template. */
  operatorId: string | null;
  assumesPastPaid: boolean;
  /** For calendar events whose title matches no template. */
  templateId: string | null;
  /** By group key. */
  groupChoices: Record<string, GroupChoice>;
  /** Replaces the spreadsheet columns that were matched by header. */
  columns: ColumnMapping | null;
  dateOrder: DateOrder | null;
  /** Whether the separator in an amount such as `1.234` groups thousands. */
  isGroupedAmount: boolean | null;
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  operatorId: null,
  assumesPastPaid: true,
  templateId: null,
  groupChoices: {},
  columns: null,
  dateOrder: null,
  isGroupedAmount: null,
};

export interface ImportContext {
  options: ImportOptions;
  operators: Operator[];
  templates: Template[];
}

/** An entry that a file describes. Its id comes from its content, so it is the same on any device. */
export type Candidate = { id: string; rowNumber: number } & (
  | { table: 'tours'; fields: TourFields; hasPaymentData: boolean }
  | { table: 'commitments'; fields: CommitmentFields }
);

export interface RowProblem {
  rowNumber: number;
  reason: string;
}

/** A value that must be explained before the file can be read. */
export interface Ambiguity {
  kind: 'dateOrder' | 'amountGrouping';
  example: string;
}

/** A file, read under the guide's options. */
export interface FileReading {
  candidates: Candidate[];
  problems: RowProblem[];
  /** By derived id. */
  newOperators: Map<string, OperatorFields>;
  ambiguities: Ambiguity[];
  /** Assumptions that the preview states. */
  notes: string[];
}
