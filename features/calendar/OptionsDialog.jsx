import { View } from 'react-native';
import { Dialog } from '@/components/Dialog';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useLayout } from '@/components/useLayout';
import { COMMAND_KEY } from '@/utils/useKeys';

const KEYS = [
  ['← →', 'Back, onwards'],
  ['T', 'Today'],
  ['D W M L', 'The views'],
  ['G', 'Go to a date'],
  ['B', 'Book'],
  ['F', 'Filters'],
  [`${COMMAND_KEY} K`, 'Search'],
  ['Esc', 'Close the details'],
];

function Keys() {
  return (
    <View role="list" aria-label="Keys" className="flex-row flex-wrap gap-y-2">
      {KEYS.map(([key, job]) => (
        <View key={key} role="listitem" className="w-1/2 flex-row items-center gap-2">
          <View className="min-w-7 items-center rounded-sm bg-fill px-2 py-1">
            <Text size="caption" weight="semibold">
              {key}
            </Text>
          </View>
          <Text size="small" tone="textSoft">
            {job}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** `tools` are `{ label, icon, onPress }`. */
export function OptionsDialog({ tools, inLanes, onLanes, onClose }) {
  const { wide } = useLayout();
  const closing = (action) => (value) => {
    onClose();
    action(value);
  };
  return (
    <Dialog title="Calendar options" onClose={onClose}>
      <View className="-mx-4">
        <SwitchRow
          icon="albums-outline"
          label="Lanes"
          hint="Split the day by gate and equipment"
          value={inLanes}
          onChange={closing(onLanes)}
        />
        {tools.map(({ label, icon, onPress }) => (
          <Row key={label} label={label} icon={icon} onPress={closing(onPress)} />
        ))}
      </View>
      <Text size="small" tone="textSoft">
        Tap an empty slot to book it. Hold a booking, then drag it to move it. Solid is approved, dashed is pending,
        pale is completed and striped is closed.
      </Text>
      {wide && COMMAND_KEY && <Keys />}
    </Dialog>
  );
}
