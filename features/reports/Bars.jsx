import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { TypeIcon } from '@/components/TypeIcon';
import { topAndRest } from './figures';

function colorOf(group, colors) {
  if (group.by === 'type') return colors.type[group.key].solid;
  return group.key === '' || group.filter.others ? colors.fieldBorder : colors.brand;
}

/** Ranked groups as horizontal bars: the top ten, and the rest together. A `measure` with `full` has a fixed scale. */
export function Bars({ groups, measure: { value, format, full }, onOpen }) {
  const { colors } = useTheme();
  const bars = topAndRest(groups);
  const longest = full ?? (Math.max(...bars.map(value)) || 1);
  return (
    <View>
      {bars.map((bar) => (
        <Touch
          key={bar.key}
          aria-label={`${bar.name}: ${value(bar) === null ? 'no figure' : format(value(bar))}`}
          onPress={() => onOpen(bar)}
          className="min-h-12 justify-center gap-1 py-2"
        >
          <View className="flex-row items-center gap-2">
            {bar.by === 'type' && <TypeIcon type={bar.key} size={18} />}
            <Text size="small" numberOfLines={1} className="flex-1">
              {bar.name}
            </Text>
            <Text size="small" weight="bold">
              {format(value(bar))}
            </Text>
            <Icon name="chevron-forward" size={14} tone="textHint" />
          </View>
          <View className="h-3 overflow-hidden rounded-full bg-fill">
            <View
              className="h-full rounded-full"
              style={{ width: `${(value(bar) / longest) * 100}%`, backgroundColor: colorOf(bar, colors) }}
            />
          </View>
        </Touch>
      ))}
    </View>
  );
}
