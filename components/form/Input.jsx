import { TextInput } from 'react-native';
import { TYPE_SCALE } from '@/constants/theme';
import { useWeights } from '../fonts';
import { useTheme } from '../theme';

/** A bare text input in the theme's type and colours. */
export function Input({ label, value, onChange, error, style, ...props }) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value ?? ''}
      onChangeText={onChange}
      placeholderTextColor={colors.textHint}
      keyboardAppearance={scheme}
      style={[useWeights().regular, { fontSize: TYPE_SCALE.body[0], color: colors.text }, style]}
      {...props}
    />
  );
}
