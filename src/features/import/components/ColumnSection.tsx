import { useState } from 'react';
import { ActionButton } from '../../../shared/components/ActionButton';
import { SelectRow } from '../../../shared/components/form/SelectRow';
import { Section } from '../../../shared/components/layout/Section';
import { COLUMN_NAMES, COLUMNS } from '../services/spreadsheet/columns';
import type { SpreadsheetSource } from '../services/spreadsheet/parseSpreadsheet';
import type { OptionProps } from './optionProps';

interface ColumnSectionProps extends OptionProps {
  source: SpreadsheetSource;
}

/** Shows which column fills each field, or the default that does, and lets the guide correct it. */
export function ColumnSection({ source, options, onChange }: ColumnSectionProps) {
  const [showsAll, setShowsAll] = useState(false);
  const columns = options.columns ?? source.matchedColumns;
  const headerOptions = source.headers.map((title, value) => ({
    value,
    title,
    subtitle: source.rows[0]?.cells[value],
  }));
  const visibleNames = COLUMN_NAMES.filter(
    (name) => showsAll || name in columns || COLUMNS[name].fallback !== '',
  );

  return (
    <Section label="Columns">
      {visibleNames.map((name) => {
        const { label, fallback } = COLUMNS[name];
        return (
          <SelectRow
            key={name}
            label={label}
            icon="table-column"
            placeholder=""
            value={columns[name]}
            options={[
              { value: undefined, title: fallback ? `No column: ${fallback}` : 'No column' },
              ...headerOptions,
            ]}
            error={
              name === 'date' && columns.date === undefined
                ? 'Choose the column that holds the date.'
                : undefined
            }
            onSelect={(index) => onChange({ columns: { ...columns, [name]: index } })}
          />
        );
      })}
      {visibleNames.length < COLUMN_NAMES.length && (
        <ActionButton label="Show all fields" variant="text" onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
