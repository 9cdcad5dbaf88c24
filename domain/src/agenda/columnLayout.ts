import type { MinuteRange } from './daySchedule';

export interface ColumnPosition {
  columnIndex: number;
  columnCount: number;
}

/**
 * Places items that are sorted by start side by side where they would cover each other. An item
 * is treated as lasting at least `minDurationMin`, the height at which it is drawn.
 */
export function assignColumns<Item extends MinuteRange>(
  items: readonly Item[],
  minDurationMin: number,
): (Item & ColumnPosition)[] {
  const clusters: { columnEnds: number[]; members: (Item & { columnIndex: number })[] }[] = [];
  for (const item of items) {
    let cluster = clusters.at(-1);
    if (!cluster || cluster.columnEnds.every((end) => end <= item.startMinute)) {
      cluster = { columnEnds: [], members: [] };
      clusters.push(cluster);
    }
    const freeIndex = cluster.columnEnds.findIndex((end) => end <= item.startMinute);
    const columnIndex = freeIndex === -1 ? cluster.columnEnds.length : freeIndex;
    cluster.columnEnds[columnIndex] = Math.max(item.endMinute, item.startMinute + minDurationMin);
    cluster.members.push({ ...item, columnIndex });
  }
  return clusters.flatMap(({ columnEnds, members }) =>
    members.map((member) => ({ ...member, columnCount: columnEnds.length })),
  );
}
