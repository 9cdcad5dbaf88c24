import { useState, type ReactElement } from 'react';
import { ActionButton } from '../ActionButton';
import { Section } from './Section';

interface LongSectionProps<Item> {
  label: string;
  items: readonly Item[];
  /** Must give each row a key. */
  renderRow: (item: Item, index: number) => ReactElement;
  initialCount: number;
}

/** A section that shows its first rows, and more on request. Without items it renders nothing. */
export function LongSection<Item>({
  label,
  items,
  renderRow,
  initialCount,
}: LongSectionProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;
  return (
    <Section label={label}>
      {items.slice(0, visibleCount).map(renderRow)}
      {items.length > visibleCount && (
        <ActionButton
          label={`Show more (${items.length - visibleCount})`}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + 50)}
        />
      )}
    </Section>
  );
}
