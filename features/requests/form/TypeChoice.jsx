import { View } from 'react-native';
import { REQUEST_TYPES } from '#rules/request';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { TypeIcon } from '@/components/TypeIcon';
import { TYPE_LABELS } from '@/constants/labels';

export function TypeChoice({ value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Type" className="flex-row gap-2 px-4 pt-4">
      {REQUEST_TYPES.map((type) => {
        const chosen = type === value;
        const { solid, tint } = colors.type[type];
        const ink = chosen ? colors.onSolid : solid;
        return (
          <Touch
            key={type}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(type)}
            className="min-h-16 flex-1 items-center justify-center gap-0.5 rounded-md p-1"
            style={{ backgroundColor: chosen ? solid : tint }}
          >
            <TypeIcon type={type} size={24} color={ink} />
            <Text size="small" weight="semibold" tone={ink} className="text-center">
              {TYPE_LABELS[type]}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
