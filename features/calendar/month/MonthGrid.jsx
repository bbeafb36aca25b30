import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { datesFrom } from '#rules/time';
import { Loaded, Skeleton } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { DayCell } from '../DayCell';
import { FIRST_WEEKDAY, addMonths, formatWeekdayLetter, weekOf } from '../periods';
import { Swipe } from '../Swipe';
import { useMonthLibrary } from './useMonthLibrary';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library's own "today" is the device's, so each cell takes the site's from here.
const Month = createContext(null);

function Cell({ date: { dateString } }) {
  const { days, date, today, large, onDate } = useContext(Month);
  return (
    <DayCell
      date={dateString}
      day={days?.find((day) => day.date === dateString)}
      chosen={dateString === date}
      isToday={dateString === today}
      large={large}
      onPress={onDate}
    />
  );
}

function Weekdays() {
  return (
    <View aria-hidden className="flex-row py-1">
      {datesFrom(weekOf(useContext(Month).date).first, 7).map((date) => (
        <Text key={date} size="caption" tone="textHint" maxFontSizeMultiplier={1.3} className="flex-1 text-center">
          {formatWeekdayLetter(date)}
        </Text>
      ))}
    </View>
  );
}

/** The month that `date` is in. A swipe calls `onTurn` with the same day of the next month or of the last. */
export function MonthGrid({ onTurn, ...month }) {
  return (
    <Loaded query={useMonthLibrary()} skeleton={<Skeleton rows={3} />}>
      {({ Calendar }) => (
        <Month value={month}>
          <Swipe onTurn={(months) => onTurn(addMonths(month.date, months))}>
            <Calendar
              key={month.date.slice(0, 7)}
              current={month.date}
              firstDay={FIRST_WEEKDAY}
              hideExtraDays
              theme={THEME}
              customHeader={Weekdays}
              dayComponent={Cell}
            />
          </Swipe>
        </Month>
      )}
    </Loaded>
  );
}
