import { FlatList, ScrollView, View } from 'react-native';
import { addDays } from '#rules/time';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { ThemeScope, useTheme } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { countOf, dotted, formatShortDate } from '@/utils/format';
import { ClosedCard } from '../Closed';
import { UnknownDays } from '../UnknownDays';
import { AgendaRow } from './AgendaRow';
import { MonthGrid } from './MonthGrid';

const AGENDA_WIDTH = 400;
const SIDE_BY_SIDE_FROM = 780;
const LARGE_CELLS_FROM = 560;

function AgendaHead({ day, onDate, onOpenDay }) {
  const count = day.spans.filter((span) => span.start.date === day.date).length;
  const words = dotted(formatShortDate(day.date), day.state === 'known' && count > 0 && countOf(count, 'booking'));
  return (
    <View className="flex-row items-center justify-between gap-1 rounded-t-xl border-t border-line bg-card p-2">
      <IconButton label="Previous day" icon="chevron-back" look="card" onPress={() => onDate(addDays(day.date, -1))} />
      <Touch
        aria-label={`${words}. Open the day`}
        onPress={() => onOpenDay(day.date)}
        className="min-h-12 shrink justify-center"
      >
        <View className="rounded-full bg-strong px-4 py-2">
          <Text size="small" weight="semibold" tone="onStrong" numberOfLines={1}>
            {words}
          </Text>
        </View>
      </Touch>
      <IconButton label="Next day" icon="chevron-forward" look="card" onPress={() => onDate(addDays(day.date, 1))} />
    </View>
  );
}

function AgendaFoot({ day, onRetry }) {
  if (day.state !== 'known') {
    return (
      <View className="px-3 pt-1">
        <UnknownDays state={day.state} onRetry={onRetry} />
      </View>
    );
  }
  if (day.spans.length > 0) return null;
  return (
    <Text tone="textSoft" className="px-6 py-6 text-center">
      {day.hidden.length ? 'Your filters hide all of this day.' : 'Nothing booked. Tap Book to take a slot.'}
    </Text>
  );
}

/** The month's load by type, over the chosen day's agenda, or beside it where there is room. */
export function MonthView({ board, days, date, today, size, onOpen, onDate, onOpenDay }) {
  const { scheme, colors } = useTheme();
  const day = days.find((each) => each.date === date);
  const beside = size.width >= SIDE_BY_SIDE_FROM;
  const large = beside && size.width - AGENDA_WIDTH >= LARGE_CELLS_FROM;
  const month = <MonthGrid {...{ days, date, today, large, onDate }} onTurn={onDate} />;

  const drawSpan = ({ item: span }) =>
    span.closure ? (
      <View className="px-3 pb-2">
        <ClosedCard span={span} />
      </View>
    ) : (
      <AgendaRow span={span} date={date} inConflict={board.conflictsOf(span.request).length > 0} onOpen={onOpen} />
    );

  return (
    <View className="flex-1 flex-row bg-card">
      {beside && (
        <ScrollView className="flex-1" contentContainerClassName="px-3 pb-3">
          {month}
        </ScrollView>
      )}
      <ThemeScope
        scheme="dark"
        className={beside ? 'mr-3 overflow-hidden rounded-t-xl border-x border-line bg-card' : 'flex-1 bg-card'}
        style={beside && { width: AGENDA_WIDTH }}
      >
        <FlatList
          data={[...day.closed, ...day.spans]}
          renderItem={drawSpan}
          contentContainerClassName="pb-24"
          ListHeaderComponent={
            <View style={{ backgroundColor: colors.card }}>
              {!beside && <ThemeScope scheme={scheme}>{month}</ThemeScope>}
              <AgendaHead day={day} onDate={onDate} onOpenDay={onOpenDay} />
            </View>
          }
          ListFooterComponent={<AgendaFoot day={day} onRetry={board.refetch} />}
        />
      </ThemeScope>
    </View>
  );
}
