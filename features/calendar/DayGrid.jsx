import { useEffect, useRef, useState } from 'react';
import { Animated, Platform, ScrollView, View, useWindowDimensions } from 'react-native';
import { conflictsOf } from '#rules/conflicts';
import { DAY_MINUTES, timeOf, toSite } from '#rules/time';
import { Text } from '@/components/Text';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { formatHour } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { laneIdsOf, lanesFor, minutesOn, offHoursOf, sideBySide } from './dayLayout';
import { RequestBlock } from './RequestBlock';

const GUTTER = 48;
const NARROWEST_LANE = 104;
const HOUR_HEIGHT = 96;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour * 60);

const yOf = (minutes) => (minutes / 60) * HOUR_HEIGHT;

function Lane({ lane, width, date, requests, onOpen }) {
  const zone = useProject().time_zone;
  const spans = requests
    .filter((request) => laneIdsOf(request).includes(lane.id))
    .map((request) => ({ request, ...minutesOn(request, date, zone) }));
  return (
    <View role="group" aria-label={lane.name} className="border-l border-line" style={{ width }}>
      {sideBySide(spans).map(({ request, from, to, column, columns }) => (
        <RequestBlock
          key={request.id}
          request={request}
          zone={zone}
          inConflict={conflictsOf(request, requests).length > 0}
          frame={{
            top: yOf(from) + 1,
            height: yOf(to - from) - 2,
            left: 2 + (column * (width - 3)) / columns,
            width: (width - 3) / columns - 2,
          }}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}

function NowLine({ date }) {
  const now = toSite(useNow(), useProject().time_zone);
  if (now.date !== date) return null;
  return (
    <View
      className="pointer-events-none absolute right-0 h-2.5 flex-row items-center"
      style={{ top: yOf(now.minutes) - 5, left: GUTTER - 5 }}
    >
      <View className="h-2.5 w-2.5 rounded-full bg-brand" />
      <View className="h-0.5 flex-1 bg-brand" />
    </View>
  );
}

/** A site day, with its lanes scrolling sideways under their names. It opens at `topMinutes`. */
export function DayGrid({ date, requests, topMinutes, onOpen }) {
  const project = useProject();
  const lanes = lanesFor(useSite(), requests);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [sideways] = useState(() => new Animated.Value(0));
  const hours = useRef(null);
  const laneWidth = Math.max(NARROWEST_LANE, (width - GUTTER) / lanes.length);

  useEffect(() => {
    hours.current.scrollTo({ y: yOf(topMinutes) - 12, animated: false });
  }, [topMinutes]);

  return (
    <View
      className="flex-1 bg-card"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden className="border-y border-line bg-field" style={{ paddingLeft: GUTTER }}>
        <View className="overflow-hidden">
          <Animated.View style={{ flexDirection: 'row', transform: [{ translateX: Animated.multiply(sideways, -1) }] }}>
            {lanes.map((lane) => (
              <Text
                key={lane.id}
                size="small"
                weight="semibold"
                numberOfLines={1}
                className="px-1 py-2 text-center"
                style={{ width: laneWidth, flexShrink: 0 }}
              >
                {lane.name}
              </Text>
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView ref={hours} contentContainerStyle={{ height: yOf(DAY_MINUTES) + 80 }}>
        {offHoursOf(project).map(({ from, to }) => (
          <View
            key={to}
            className="absolute inset-x-0 bg-offHours"
            style={{ top: yOf(from), height: yOf(to - from) }}
          />
        ))}
        {HOURS.map((minutes) => (
          <View
            key={minutes}
            aria-hidden
            className="absolute inset-x-0 border-t border-line"
            style={{ top: yOf(minutes) }}
          >
            <Text
              size="caption"
              tone="textHint"
              allowFontScaling={false}
              className="pr-1 pt-0.5 text-right"
              style={{ width: GUTTER }}
            >
              {formatHour(timeOf(minutes))}
            </Text>
          </View>
        ))}
        <Animated.ScrollView
          horizontal
          style={{ marginLeft: GUTTER }}
          scrollEventThrottle={16}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: sideways } } }], {
            useNativeDriver: Platform.OS !== 'web',
          })}
        >
          {lanes.map((lane) => (
            <Lane key={lane.id} lane={lane} width={laneWidth} date={date} requests={requests} onOpen={onOpen} />
          ))}
        </Animated.ScrollView>
        <NowLine date={date} />
      </ScrollView>
    </View>
  );
}
