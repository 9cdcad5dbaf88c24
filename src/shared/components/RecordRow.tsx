import { getCommitmentTitle } from '@guidetally/domain/agenda/entries';
import type { RecordByTable, TableName } from '@guidetally/domain/records/types';
import type { ReactNode } from 'react';
import { BOOKING_STATUS_DISPLAY, COMMITMENT_TYPE_DISPLAY } from '../design/enumDisplay';
import type { Formatter } from '../format/formatter';
import {
  describeEntryTime,
  describeRate,
  formatCount,
  formatMinutes,
  joinDetails,
} from '../format/phrases';
import { useFormatter } from '../hooks/useServices';
import { ListRow, type ListRowProps } from './ListRow';

type Describers = {
  [Table in TableName]: (record: RecordByTable[Table], format: Formatter) => ListRowProps;
};

const DESCRIBERS: Describers = {
  tours: (tour, format) => ({
    title: tour.title,
    subtitle: joinDetails(
      describeEntryTime(format, tour),
      tour.bookingStatus !== 'confirmed' && BOOKING_STATUS_DISPLAY[tour.bookingStatus].label,
    ),
    swatch: tour.color,
  }),
  commitments: (commitment, format) => ({
    title: getCommitmentTitle(commitment),
    subtitle: describeEntryTime(format, commitment),
    icon: COMMITMENT_TYPE_DISPLAY[commitment.type].icon,
  }),
  operators: (operator, format) => ({
    title: operator.name,
    subtitle: describeRate(format, operator.defaultPayType, operator.defaultPayRate),
    icon: 'office-building-outline',
  }),
  templates: (template, format) => ({
    title: template.name,
    subtitle: joinDetails(
      formatMinutes(template.durationMin),
      describeRate(format, template.payType, template.payRate),
    ),
    swatch: template.color,
  }),
  reviews: (review, format) => ({
    title: review.reviewer || 'Review',
    subtitle: joinDetails(
      review.rating !== null && formatCount(review.rating, 'star'),
      format.formatDay(review.date),
      review.source,
      review.text,
    ),
    icon: 'star-outline',
  }),
  photos: (photo, format) => ({
    title: photo.caption || 'Photo',
    subtitle: format.formatDay(photo.takenOn),
    icon: 'image-outline',
  }),
  settings: () => ({ title: 'Settings', icon: 'cog-outline' }),
};

interface RecordRowProps<Table extends TableName> {
  table: Table;
  record: RecordByTable[Table];
  /** A further line under the record's own summary. */
  detail?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A one-row summary of a record of any table. */
export function RecordRow<Table extends TableName>({
  table,
  record,
  detail,
  ...rowProps
}: RecordRowProps<Table>) {
  const summary = DESCRIBERS[table](record, useFormatter());
  return (
    <ListRow
      {...summary}
      {...rowProps}
      subtitle={[summary.subtitle, detail].filter(Boolean).join('\n')}
    />
  );
}
