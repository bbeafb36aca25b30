import { View } from 'react-native';
import { IconDisc } from './Fact';
import { ChosenMark } from './form/ChosenMark';
import { Text } from './Text';
import { Touch } from './Touch';

/** One of a radio group's few choices, with room to say what it means. */
export function ChoiceCard({ icon, label, text, chosen = false, onPress }) {
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      accessibilityHint={text}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 rounded-md border-2 bg-card p-3 ${chosen ? 'border-brand' : 'border-line'}`}
    >
      {icon && <IconDisc icon={icon} />}
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {Boolean(text) && (
          <Text size="small" tone="textSoft">
            {text}
          </Text>
        )}
      </View>
      <ChosenMark chosen={chosen} />
    </Touch>
  );
}
