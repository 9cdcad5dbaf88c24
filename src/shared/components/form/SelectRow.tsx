import { matchesSearch } from '@guidetally/domain/text';
import { useCallback, useState } from 'react';
import { useColors } from '../../design/theme';
import { ActionButton } from '../ActionButton';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { SectionBlock } from '../layout/Section';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlay/Sheet';
import { SearchBox } from '../SearchBox';
import { FieldRow, type FieldLabelProps } from './FieldRow';
import { SelectButton } from './SelectButton';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface SelectOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  swatch?: string;
}

interface SelectRowProps<Value> extends FieldLabelProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  placeholder: string;
  error?: string;
  /** Buttons under the options. The first is the prominent one. */
  actions?: { label: string; onPress: () => void }[];
}

/** A form row whose value is picked from a sheet. */
export function SelectRow<Value>({
  options,
  value,
  onSelect,
  placeholder,
  actions,
  ...row
}: SelectRowProps<Value>) {
  const colors = useColors();
  /** Null while the sheet is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const closeSheet = useCallback(() => setQuery(null), []);
  const selected = options.find((option) => option.value === value);
  const matches = query === null ? [] : options.filter(({ title }) => matchesSearch(title, query));

  function closeAndRun(action: () => void) {
    closeSheet();
    action();
  }

  return (
    <FieldRow {...row}>
      <SelectButton
        label={row.label}
        text={selected?.title ?? placeholder}
        isPlaceholder={!selected}
        swatch={selected?.swatch}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <Sheet
          title={row.label}
          onDismiss={closeSheet}
          header={
            options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
              <SearchBox label="Search" onChange={setQuery} />
            )
          }
          footer={actions?.map(({ label, onPress }, index) => (
            <ActionButton
              key={label}
              label={label}
              variant={index === 0 ? 'outlined' : 'text'}
              onPress={() => closeAndRun(onPress)}
            />
          ))}
        >
          {matches.map((option) => (
            <ListRow
              key={String(option.value)}
              {...option}
              trailing={option === selected && <AppIcon name="check" color={colors.primary} />}
              onPress={() => closeAndRun(() => onSelect(option.value))}
            />
          ))}
          {matches.length === 0 && (
            <SectionBlock>
              <AppText isMuted>{query === '' ? 'None yet.' : 'Nothing matches.'}</AppText>
            </SectionBlock>
          )}
        </Sheet>
      )}
    </FieldRow>
  );
}
