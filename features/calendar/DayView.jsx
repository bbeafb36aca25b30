import { useMemo } from 'react';
import { Loaded } from '@/components/Loaded';
import { useSite } from '@/features/setup/site';
import { laneColumns, singleColumn } from './grid/columns';
import { HourGrid } from './grid/HourGrid';

export function DayView({ board, days: [day], at, inLanes, filters, size, selectedId, onOpen, onSlot }) {
  const site = useSite();
  const columns = useMemo(
    () =>
      inLanes
        ? laneColumns(day, site, [...filters.gates, ...filters.equipment], size.width)
        : singleColumn(day, size.width),
    [day, site, inLanes, filters, size.width],
  );

  if (day.state === 'missing' && day.spans.length === 0) {
    return <Loaded query={{ error: board.error, errorUpdateCount: 1, refetch: board.refetch }} />;
  }
  return (
    <HourGrid
      {...{ columns, size, selectedId, onOpen, onSlot }}
      focus={{ day, at, filters }}
      conflictsOf={board.conflictsOf}
    />
  );
}
