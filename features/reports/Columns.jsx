import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { TypeIcon } from '@/components/TypeIcon';
import { formatBrief, formatNumber } from './figures';
import { doneOf, plannedOf } from './production';
import { ReportPart } from './ReportCard';

const PLOT_HEIGHT = 168;

const totalOf = (figureOf, parts, sums) => parts.reduce((total, part) => total + figureOf(part, sums), 0);

/** Each type's plan is an outline, which fills from the foot as its work is done. */
function Column({ span, parts, tallest, onOpen }) {
  const { colors } = useTheme();
  const [planned, done] = [plannedOf, doneOf].map((figureOf) => totalOf(figureOf, parts, span.sums));
  return (
    <Touch
      aria-label={`${span.name}: ${formatNumber(done)} done of ${formatNumber(planned)} planned`}
      disabled={planned === 0}
      onPress={() => onOpen(span)}
      className="min-w-12 max-w-32 grow items-center"
    >
      <View className="w-full grow flex-col-reverse items-center gap-0.5 border-b border-line pb-0.5">
        {parts
          .filter((part) => plannedOf(part, span.sums) > 0)
          .map((part) => {
            const { solid, tint } = colors.type[part.type];
            const plan = plannedOf(part, span.sums);
            return (
              <View
                key={part.type}
                className="w-8 justify-end overflow-hidden rounded-[4px] border"
                style={{
                  height: Math.max((plan / tallest) * PLOT_HEIGHT, 4),
                  borderColor: solid,
                  backgroundColor: tint,
                }}
              >
                <View style={{ height: `${(doneOf(part, span.sums) / plan) * 100}%`, backgroundColor: solid }} />
              </View>
            );
          })}
        <View className="items-center">
          <Text size="caption" weight="bold" tone={planned ? 'text' : 'textHint'}>
            {formatBrief(done)}
          </Text>
          {done < planned && (
            <Text size="caption" tone="textSoft">
              of {formatBrief(planned)}
            </Text>
          )}
        </View>
      </View>
      <Text size="caption" tone="textSoft" className="pt-1 text-center">
        {span.ticks.join('\n')}
      </Text>
    </Touch>
  );
}

function Key({ label, children }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text size="caption" tone="textSoft">
        {label}
      </Text>
    </View>
  );
}

function Legend({ parts }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
      <View className="flex-row gap-4">
        <Key label="Done">
          <View className="h-3.5 w-3.5 rounded-[4px] bg-textSoft" />
        </Key>
        <Key label="Planned, not done">
          <View className="h-3.5 w-3.5 rounded-[4px] border border-textSoft bg-fill" />
        </Key>
      </View>
      <View className="shrink flex-row flex-wrap gap-x-4">
        {parts.map((part) => (
          <Key key={part.type} label={part.label}>
            <TypeIcon type={part.type} size={16} />
          </Key>
        ))}
      </View>
    </View>
  );
}

/** Scrolls sideways by hand or by its arrows. It opens with the point `openAt`, from 0 to 1, at its right edge. */
function Plot({ title, openAt, children }) {
  const scroller = useRef(null);
  const [room, setRoom] = useState(0);
  const [width, setWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const overflow = width - room;

  const opening = Math.max(openAt * width - room, 0);
  useEffect(() => {
    scroller.current?.scrollTo({ x: opening, animated: false });
  }, [opening]);

  const turn = (pages) =>
    scroller.current.scrollTo({ x: Math.min(Math.max(offset + pages * room, 0), overflow), animated: false });
  const arrows = overflow > 1 && (
    <>
      <IconButton label="Earlier" icon="chevron-back" disabled={offset < 1} onPress={() => turn(-1)} />
      <IconButton label="Later" icon="chevron-forward" disabled={offset > overflow - 1} onPress={() => turn(1)} />
    </>
  );
  return (
    <ReportPart title={title} actions={arrows}>
      <ScrollView
        ref={scroller}
        horizontal
        contentContainerClassName="grow pb-2"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onContentSizeChange={(contentWidth) => setWidth(contentWidth)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
      >
        {children}
      </ScrollView>
    </ReportPart>
  );
}

/** Planned against done, over time. */
export function Columns({ title, spans, parts, today, onOpen }) {
  const tallest = Math.max(...spans.map((span) => totalOf(plannedOf, parts, span.sums)));
  return (
    <>
      <Plot title={title} openAt={spans.filter((span) => span.first <= today).length / spans.length}>
        {spans.map((span) => (
          <Column key={span.first} span={span} parts={parts} tallest={tallest} onOpen={onOpen} />
        ))}
      </Plot>
      <Legend parts={parts} />
    </>
  );
}
