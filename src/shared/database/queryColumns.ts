import { getCommitmentTitle, getTourStart } from '@guidetally/domain/agenda/entries';
import { getDebt } from '@guidetally/domain/pay';
import type { RecordByTable, TableName } from '@guidetally/domain/records/types';
import { foldText } from '@guidetally/domain/text';
import type { SqlValue } from '../ports';

type ColumnGetters<Table extends TableName> = Record<
  string,
  (record: RecordByTable[Table]) => SqlValue
>;

const buildSearchText = (...texts: string[]) => foldText(texts.join('\n'));

/** The columns that each table stores beside `id`, `deleted` and `body`, derived on every write. */
export const QUERY_COLUMNS: { [Table in TableName]: ColumnGetters<Table> } = {
  settings: {},
  operators: { searchText: (operator) => buildSearchText(operator.name, operator.contactNote) },
  templates: { operatorId: (template) => template.operatorId },
  tours: {
    start: getTourStart,
    operatorId: (tour) => tour.operatorId,
    templateId: (tour) => tour.templateId,
    seriesId: (tour) => tour.seriesId,
    bookingStatus: (tour) => tour.bookingStatus,
    durationMin: (tour) => tour.durationMin,
    payAmount: (tour) => tour.payAmount,
    amountCollected: (tour) => tour.amountCollected,
    tips: (tour) => tour.tips,
    expenses: (tour) => tour.expenses,
    debt: getDebt,
    searchText: (tour) => buildSearchText(tour.title, tour.date, tour.meetingPoint, tour.notes),
  },
  commitments: {
    start: (commitment) => commitment.start,
    finish: (commitment) => commitment.end,
    seriesId: (commitment) => commitment.seriesId,
    searchText: (commitment) =>
      buildSearchText(getCommitmentTitle(commitment), commitment.type, commitment.notes),
  },
  reviews: {
    date: (review) => review.date,
    tourId: (review) => review.tourId,
    rating: (review) => review.rating,
    source: (review) => review.source,
    searchText: (review) => buildSearchText(review.reviewer, review.source, review.text),
  },
  photos: {
    date: (photo) => photo.takenOn,
    tourId: (photo) => photo.tourId,
    remoteUrl: (photo) => photo.remoteUrl,
  },
};
