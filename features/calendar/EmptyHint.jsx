import { View } from 'react-native';
import { isReadOnly } from '#rules/project';
import { IconDisc } from '@/components/Fact';
import { Text } from '@/components/Text';
import { useProject } from '@/store/project';

const HOW_TO_BOOK = {
  day: 'Tap a time to book it.',
  week: 'Tap an empty space to book it.',
  list: 'Tap Book to take a slot.',
};

/** Floats over a view with nothing in it, and lets taps through to the slots beneath. */
export function EmptyHint({ view, filtered }) {
  const mayBook = !isReadOnly(useProject());
  return (
    <View className="absolute inset-0 items-center justify-center p-6" style={{ pointerEvents: 'none' }}>
      <View className="max-w-full flex-row items-center gap-3 rounded-lg border border-line bg-card p-4">
        <IconDisc icon={filtered ? 'eye-off-outline' : 'calendar-outline'} size={44} />
        <View className="shrink">
          <Text weight="bold">{filtered ? 'The filters hide everything here' : 'The board is clear'}</Text>
          {(filtered || mayBook) && (
            <Text size="small" tone="textSoft">
              {filtered ? 'Remove one to see more.' : HOW_TO_BOOK[view]}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
