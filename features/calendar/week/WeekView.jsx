import { useMemo } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/components/useLayout';
import { weekColumns } from '../grid/columns';
import { Grid } from '../grid/Grid';
import { HourGrid } from '../grid/HourGrid';
import { BY_DAY, placeRows, rowOpening } from './rowLayout';
import { RowNames } from './RowNames';

function WeekOfHours({ days, today, onOpenDay: _, ...grid }) {
  const { width } = grid.size;
  const columns = useMemo(() => weekColumns(days, today, width), [days, today, width]);
  return <HourGrid {...grid} columns={columns} />;
}

function WeekOfRows({ days, today, focus, onOpenDay, ...grid }) {
  const rows = useMemo(() => placeRows(days, grid.size), [days, grid.size]);
  return (
    <Grid
      {...grid}
      label="Days"
      columns={rows}
      geometry={BY_DAY}
      focus={focus}
      openAt={(window, from) => rowOpening(focus, rows, window, from)}
      above={() => <View className="h-px bg-line" />}
      under={() => <RowNames rows={rows} date={focus.day.date} today={today} onOpenDay={onOpenDay} />}
    />
  );
}

/** Seven columns of hours would be slivers on a phone, so there each day is a row. */
export function WeekView({ board, days, date, today, at, filters, size, selectedId, onOpen, onSlot, onOpenDay }) {
  const Week = useLayout().wide ? WeekOfHours : WeekOfRows;
  return (
    <Week
      {...{ days, today, size, selectedId, onOpen, onSlot, onOpenDay }}
      focus={{ day: days.find((each) => each.date === date), at, filters }}
      conflictsOf={board.conflictsOf}
    />
  );
}
