import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { DAY_MINUTES, timeOf } from '#rules/time';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useSite } from '@/features/setup/site';
import { formatTimeRange } from '@/utils/format';
import { closedIdOf } from './dayLayout';

/** "Crane 1 closed: wind". */
export const closedWords = (closure, site) => `${site.nameOf(closedIdOf(closure)) || 'Site'} closed: ${closure.reason}`;

export const closedHours = ({ from, to }) =>
  to - from === DAY_MINUTES ? 'All day' : formatTimeRange(timeOf(from), timeOf(to));

/** Fills its parent with the stripes that mean closed. */
export function Hatch({ step = 14 }) {
  const id = useId().replace(/\W/g, '');
  const { colors } = useTheme();
  const stripes = [0, 1, 2].map((stripe) => `M${(stripe - 2) * step} ${2 * step}l${3 * step} ${-3 * step}`).join('');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.field }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={step} height={step} patternUnits="userSpaceOnUse">
            <Path d={stripes} stroke={colors.fieldBorder} strokeOpacity={0.25} strokeWidth={step / 3} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** A closure's span in a list. */
export function ClosedCard({ span }) {
  return (
    <View className="flex-row items-center gap-3 overflow-hidden rounded-md border border-line p-3">
      <Hatch />
      <View>
        <Icon name="lock-closed" size={18} />
      </View>
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {closedWords(span.closure, useSite())}
        </Text>
        <Text size="small">{closedHours(span)}</Text>
      </View>
    </View>
  );
}
