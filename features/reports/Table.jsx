import { useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatNumber } from './figures';
import { cellText } from './tables';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;
const LEAD_WIDTH = 104;
const FIGURE_WIDTH = 56;

function Line({ cells, heading, bold, detail }) {
  return (
    <View role="row" className={`flex-row items-center py-2 ${heading ? '' : 'border-t border-line'}`}>
      {cells.map((cell, index) => (
        <View key={index} role={heading ? 'columnheader' : 'cell'} style={index ? styles.figure : styles.lead}>
          <Text
            size={heading ? 'caption' : 'small'}
            weight={heading || bold ? 'semibold' : 'regular'}
            tone={heading ? 'textSoft' : 'text'}
            numberOfLines={2}
            style={index > 0 && styles.digits}
          >
            {cell}
          </Text>
          {index === 0 && Boolean(detail) && (
            <Text size="caption" tone="textSoft" numberOfLines={3}>
              {detail}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

/** A name and its figures in each row, with a `total` row if given. It scrolls sideways where it does not fit. */
export function Table({ label, columns, rows, total }) {
  const [shown, setShown] = useState(FIRST_ROWS);
  const [room, setRoom] = useState(0);
  const needed = (LEAD_WIDTH + FIGURE_WIDTH * (columns.length - 1)) * useWindowDimensions().fontScale;
  const cellsOf = (row) => columns.map((column) => cellText(column, row));
  const hidden = rows.length - shown;
  return (
    <View onLayout={({ nativeEvent: { layout } }) => setRoom(layout.width)}>
      <ScrollView horizontal tabIndex={needed > room ? 0 : undefined} scrollEnabled={needed > room}>
        <View role="table" aria-label={label} style={{ width: Math.max(needed, room) }}>
          <Line heading cells={columns.map((column) => column.label)} />
          {rows.slice(0, shown).map((row) => (
            <Line key={row.key} cells={cellsOf(row)} detail={columns[0].detail?.(row)} />
          ))}
          {total && (
            <Line
              bold
              cells={[
                hidden > 0 ? `All ${formatNumber(rows.length)}` : 'Total',
                ...columns.slice(1).map((column) => cellText(column, total)),
              ]}
            />
          )}
        </View>
      </ScrollView>
      {hidden > 0 && (
        <Button
          label={`Show ${Math.min(hidden, MORE_ROWS)} more`}
          look="soft"
          className="mt-2"
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lead: { flexBasis: LEAD_WIDTH, flexGrow: 3 },
  figure: { flexBasis: FIGURE_WIDTH, flexGrow: 1, paddingLeft: 4 },
  digits: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
