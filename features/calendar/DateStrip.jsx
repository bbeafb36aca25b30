import { View } from 'react-native';
import { addDays } from '#rules/time';
import { DayCell } from './DayCell';
import { formatWeekdayLetter } from './periods';
import { Swipe } from './Swipe';

/** A week of days to tap. A swipe turns it by a week. */
export function DateStrip({ days, date, today, onDate }) {
  return (
    <Swipe onTurn={(weeks) => onDate(addDays(date, weeks * 7))} className="flex-1">
      <View role="group" aria-label="Days of the week" className="flex-row">
        {days.map((day) => (
          <View key={day.date} className="flex-1">
            <DayCell
              date={day.date}
              day={day}
              caption={formatWeekdayLetter(day.date)}
              chosen={day.date === date}
              isToday={day.date === today}
              onPress={onDate}
            />
          </View>
        ))}
      </View>
    </Swipe>
  );
}
