import { Animated, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useLayout } from '@/components/useLayout';
import { GUTTER } from './frames';
import { columnAt } from './gridLayout';

/** The fixed header, which follows the columns sideways. A mouse cannot swipe, so it gets a button to turn them. */
export function ColumnNames({ columns, scroll, overflows }) {
  const { wide } = useLayout();

  function turn() {
    const { offset, window, content } = scroll;
    const edge = offset.x + window.width;
    const next = Math.max(columnAt(columns, edge).left, offset.x + window.width / 2);
    scroll.to({ x: edge >= content.width - 1 ? 0 : next, y: offset.y });
  }

  return (
    <View className="flex-row items-center border-y border-line bg-field">
      <View style={{ width: GUTTER }}>
        {wide && overflows && (
          <IconButton label="Show the other columns" icon="swap-horizontal" look="plain" onPress={turn} />
        )}
      </View>
      <View aria-hidden className="flex-1 overflow-hidden">
        <Animated.View
          testID="column-names"
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            minHeight: 34,
            transform: [{ translateX: scroll.namesShift }],
          }}
        >
          {columns.map(({ id, name, width, current }) => (
            <Text
              key={id}
              size={name.length * 8 > width ? 'caption' : 'small'}
              weight="semibold"
              tone={current ? 'brandText' : 'text'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              className="shrink-0 px-1 text-center"
              style={{ width }}
            >
              {name}
            </Text>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}
