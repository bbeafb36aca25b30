import { useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { isDate } from '#rules/time';
import { Button, IconButton } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { DateRow } from '@/components/form/DateRow';
import { Text } from '@/components/Text';
import { addMonths, formatMonth } from '../periods';
import { MonthGrid } from './MonthGrid';

/** A month to tap a day in, and the platform's own picker for a date that is far off. */
export function JumpDialog({ date: shown, today, onDate, onClose }) {
  const [typed, setTyped] = useState(shown);
  const date = isDate(typed) ? typed : shown;
  function jump(wanted) {
    onClose();
    onDate(wanted);
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button main label="Today" look="soft" onPress={() => jump(today)} />
      <Button main label="Go" disabled={!isDate(typed)} onPress={() => jump(typed)} className="flex-1" />
    </View>
  );
  return (
    <Dialog title="Go to a date" onClose={onClose} footer={footer}>
      <View className="flex-row items-center justify-between">
        <IconButton label="Previous month" icon="chevron-back" onPress={() => setTyped(addMonths(date, -1))} />
        <Text weight="semibold" aria-live="polite">
          {formatMonth(date)}
        </Text>
        <IconButton label="Next month" icon="chevron-forward" onPress={() => setTyped(addMonths(date, 1))} />
      </View>
      <View className="-mx-4">
        {/* As tall as six weeks, so that the arrows stay under the thumb from month to month. */}
        <View className="min-h-[316px] border-b border-line">
          {/* A dialog is a window of its own on Android, where a swipe needs its own gesture root. */}
          <GestureHandlerRootView style={{ flexGrow: 1 }}>
            <MonthGrid date={date} today={today} onDate={jump} onTurn={setTyped} />
          </GestureHandlerRootView>
        </View>
        <DateRow label="Date" value={typed} onChange={setTyped} />
      </View>
    </Dialog>
  );
}
