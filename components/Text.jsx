import { Text as PlainText, StyleSheet } from 'react-native';
import { TYPE_SCALE } from '@/constants/theme';
import { useWeights } from './fonts';
import { useTheme } from './theme';

const SIZES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE_SCALE).map(([size, [fontSize, lineHeight]]) => [
      size,
      { fontSize, lineHeight, letterSpacing: fontSize >= 24 ? -0.5 : 0 },
    ]),
  ),
);

// A created style is prepared once, where a literal would be again for every text on the screen.
const inks = {};
const inkOf = (color) => (inks[color] ??= StyleSheet.create({ ink: { color } }).ink);

/** `size` is a step of the type scale. `tone` is the name of a palette colour, or a colour itself. */
export function Text({ size = 'body', weight = 'regular', tone = 'text', style, ...props }) {
  const { colors } = useTheme();
  return <PlainText style={[SIZES[size], useWeights()[weight], inkOf(colors[tone] ?? tone), style]} {...props} />;
}
