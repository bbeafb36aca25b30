import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { FieldNote } from './FieldNote';

/** The whole row is the switch, so that a gloved thumb need not find the knob. */
export function SwitchRow({ icon, label, hint, value, onChange }) {
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 border-b border-line px-4 py-2"
    >
      {icon && <Icon name={icon} tone="brandText" />}
      <View className="flex-1">
        <Text>{label}</Text>
        <FieldNote hint={hint} />
      </View>
      <View className={`w-[52px] rounded-full p-0.5 ${value ? 'items-end bg-brand' : 'items-start bg-fieldBorder'}`}>
        <View className="h-7 w-7 rounded-full bg-card" />
      </View>
    </Touch>
  );
}
