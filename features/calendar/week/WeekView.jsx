import { useMemo } from 'react';
import { weekColumns } from './grid/columns';
import { HourGrid } from './grid/HourGrid';

export function WeekView({ board, days, date, today, at, filters, size, selectedId, onOpen, onSlot }) {
  const columns = useMemo(() => weekColumns(days, today, size.width), [days, today, size.width]);
  const day = days.find((each) => each.date === date);
  return (
    <HourGrid {...{ columns, size, selectedId, onOpen, onSlot }} focus={{ day, at, filters }} conflictsOf={board.conflictsOf} />
  );
}
