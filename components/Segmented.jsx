import { View } from 'react-native';
import { Text } from './Text';
import { Touch } from './Touch';

/** One choice among a few. `options` are `{ value, label }`. */
export function Segmented({ label, options, value, onChange, className = '' }) {
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row rounded-md bg-fill ${className}`}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-auto p-1"
          >
            <View className={`grow items-center justify-center rounded-sm px-2 ${chosen ? 'bg-strong' : 'bg-fill'}`}>
              <Text size="small" weight="semibold" tone={chosen ? 'onStrong' : 'textSoft'} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
