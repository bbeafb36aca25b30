import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { TypeIcon } from '@/components/TypeIcon';
import { formatBrief, formatNumber } from './figures';
import { doneOf, plannedOf } from './production';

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
        <Text size="caption" weight="semibold" tone={planned ? 'text' : 'textHint'}>
          {formatBrief(planned)}
        </Text>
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

/** Planned against done, over time. It opens at its latest end. */
export function Columns({ spans, parts, onOpen }) {
  const scroller = useRef(null);
  const tallest = Math.max(...spans.map((span) => totalOf(plannedOf, parts, span.sums)));
  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        contentContainerClassName="grow pb-2"
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        {spans.map((span) => (
          <Column key={span.first} span={span} parts={parts} tallest={tallest} onOpen={onOpen} />
        ))}
      </ScrollView>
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
    </>
  );
}
