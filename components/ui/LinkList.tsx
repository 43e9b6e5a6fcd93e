import { ListCard } from './ListCard';
import { ListRow, type ListRowProps } from './ListRow';

/** A card of rows that each open a screen. */
export function LinkList({ rows }: { rows: ListRowProps[] }) {
  return (
    <ListCard>
      {rows.map((row, index) => (
        <ListRow key={index} hasChevron hasDivider={index < rows.length - 1} {...row} />
      ))}
    </ListCard>
  );
}
