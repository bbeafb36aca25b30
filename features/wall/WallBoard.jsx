import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { minutesOf, toSite } from '#rules/time';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ThemeScope } from '@/components/theme';
import { Mark } from '@/components/Wordmark';
import { lanesOf } from '@/features/calendar/dayLayout';
import { Measured } from '@/features/calendar/Measured';
import { formatFullDate } from '@/features/calendar/periods';
import { useBoard } from '@/features/calendar/useBoard';
import { useFreshness } from '@/features/calendar/useFreshness';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { useConstantPolling } from '@/store/useFeedPolling';
import { dotted, formatShortTime } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { toggleFullScreen } from './fullScreen';
import { useStayAwake } from './useStayAwake';
import { HOUR_WIDTH, NAME_WIDTH, pagesOf, windowsOf } from './wallLayout';
import { HOURS_HEIGHT, WallPage } from './WallPage';
import { WallText, useUnit } from './WallText';

const PAGE_MS = 12_000;
const FOOT_HEIGHT = 32;
const NOTHING_BOOKED = 'Nothing booked today';

function DateLine({ date }) {
  const { stale, words } = useFreshness();
  const unit = useUnit();
  return (
    <WallText role="status" size={22} tone="textSoft" numberOfLines={2}>
      {formatFullDate(date)} ·{' '}
      <WallText
        size={22}
        weight={stale ? 'bold' : 'regular'}
        tone={stale ? 'warning' : 'textSoft'}
        numberOfLines={undefined}
      >
        {stale && <Icon name="warning" size={22 * unit} tone="warning" />}
        {stale ? ` ${words}. Trying again` : words}
      </WallText>
    </WallText>
  );
}

function Pages({ day, size, now, conflictsOf }) {
  const project = useProject();
  const unit = useUnit();
  const [turns, setTurns] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTurns((count) => count + 1), PAGE_MS);
    return () => clearInterval(timer);
  }, []);

  const windows = windowsOf(day.spans, {
    minutes: toSite(now, project.time_zone).minutes,
    workStart: minutesOf(project.work_start),
    hours: Math.min(24, Math.max(2, Math.floor((size.width / unit - NAME_WIDTH) / HOUR_WIDTH))),
  });
  const pages = pagesOf(lanesOf(day, useSite()), windows, size.height / unit - HOURS_HEIGHT - FOOT_HEIGHT);
  const index = turns % pages.length;

  return (
    <View className="absolute inset-0 justify-between overflow-hidden">
      <WallPage page={pages[index]} width={size.width} now={now} conflictsOf={conflictsOf} />
      <WallText size={21} weight="semibold" tone="textSoft" className="text-center">
        {dotted(
          day.spans.length === 0 && NOTHING_BOOKED,
          pages[index].later && 'Later today',
          pages.length > 1 && `Page ${index + 1} of ${pages.length}`,
        )}
      </WallText>
    </View>
  );
}

const WITHOUT_LANES = {
  loading: { words: 'Loading today…', tone: 'textSoft', role: 'progressbar', 'aria-label': 'Loading' },
  missing: {
    words: 'Today is not on this screen yet.\nIt will show as soon as there is a signal.',
    tone: 'warning',
    role: 'alert',
  },
  known: { words: NOTHING_BOOKED, tone: 'textSoft' },
};

function WithoutLanes({ state }) {
  const { words, tone, ...spoken } = WITHOUT_LANES[state];
  return (
    <View {...spoken} className="flex-1 justify-center">
      <WallText size={36} weight="bold" tone={tone} numberOfLines={4} className="text-center">
        {words}
      </WallText>
    </View>
  );
}

/** The site's today for a TV. Only its `controls`, each `{ label, icon, onPress }`, can be pressed. */
export function WallBoard({ controls }) {
  const project = useProject();
  const unit = useUnit();
  const insets = useSafeAreaInsets();
  const now = useNow(5000);
  const { date, time } = toSite(now, project.time_zone);
  const { days, conflictsOf } = useBoard(date, date);
  const [day] = days;
  const hasLanes = day.state === 'known' && day.spans.length + day.closed.length > 0;
  useConstantPolling();
  useStayAwake();

  const margins = {
    paddingLeft: insets.left + 28 * unit,
    paddingRight: insets.right + 28 * unit,
    paddingTop: insets.top + 20 * unit,
    paddingBottom: insets.bottom + 8 * unit,
  };
  return (
    <ThemeScope scheme="dark" className="flex-1">
      <StatusBar hidden />
      <View className="flex-1 bg-page" style={[margins, { gap: 16 * unit }]}>
        <View className="flex-row flex-wrap items-center" style={{ gap: 16 * unit }}>
          <Mark size={56 * unit} />
          <View className="shrink grow-[99] basis-56">
            <WallText role="heading" size={34} weight="bold">
              {project.name}
            </WallText>
            <DateLine date={date} />
          </View>
          <View className="grow flex-row items-center gap-2">
            {toggleFullScreen && (
              <IconButton label="Full screen" icon="expand-outline" look="card" onPress={toggleFullScreen} />
            )}
            {controls.map((control) => (
              <IconButton key={control.label} look="card" {...control} />
            ))}
            <WallText size={64} weight="bold" className="grow pl-4 text-right">
              {formatShortTime(time)}
            </WallText>
          </View>
        </View>
        <Measured>
          {(size) => (hasLanes ? <Pages {...{ day, size, now, conflictsOf }} /> : <WithoutLanes state={day.state} />)}
        </Measured>
      </View>
    </ThemeScope>
  );
}
