import { View } from 'react-native';
import { Text } from './Text';

function initialsOf(name) {
  const letters = name.split(/\s+/).map((word) => [...word][0] ?? '');
  return (letters[0] + (letters.length > 1 ? letters.at(-1) : '')).toUpperCase();
}

export function Avatar({ name = '', size = 44 }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-strong"
      style={{ width: size, height: size }}
    >
      <Text size={size < 40 ? 'caption' : 'small'} weight="bold" tone="onStrong" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
