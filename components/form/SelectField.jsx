import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { TYPE_SCALE } from '@/constants/theme';
import { useWeights } from '../fonts';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { FieldNote } from './FieldNote';

/** The platform's own select, for a short fixed list. `options` are `{ value, label }`. */
export function SelectField({ label, options, value, onChange, hint, error }) {
  const { colors } = useTheme();
  const lettering = { ...useWeights().regular, fontSize: TYPE_SCALE.body[0], color: colors.text };
  return (
    <View className="gap-1.5">
      <Text aria-hidden size="small" weight="semibold">
        {label}
      </Text>
      <View className="overflow-hidden rounded-md border border-fieldBorder bg-field pr-2">
        <Picker
          // On a phone the picker drops aria-label.
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          dropdownIconColor={colors.text}
          style={{ ...lettering, minHeight: 48, paddingHorizontal: 10, borderWidth: 0, backgroundColor: colors.field }}
          itemStyle={{ ...lettering, height: 132 }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
