import { useState } from 'react';
import { View } from 'react-native';
import { TYPE_SCALE } from '@/constants/theme';
import { useWeights } from '../fonts';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { useTheme } from '../theme';

/** The browser's own date or time input lies over the row's value, and shows itself while it has the focus. */
export function ClockRow({ ref, mode, value, shown, onChange, icon, label, hint, error }) {
  const { scheme, colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const style = {
    ...useWeights().regular,
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    padding: '0 12px',
    borderRadius: 8,
    fontSize: TYPE_SCALE.body[0],
    color: colors.text,
    background: colors.card,
    colorScheme: scheme,
    opacity: focused ? 1 : 0,
    cursor: 'pointer',
  };
  return (
    <Row icon={icon} label={label} hint={hint} error={error}>
      <View className="min-h-14 flex-1 flex-row items-center justify-end gap-3">
        <Text aria-hidden tone={shown ? 'text' : 'textHint'} numberOfLines={1}>
          {shown || 'Choose'}
        </Text>
        <Icon name="chevron-forward" size={18} tone="textHint" />
        <input
          ref={ref}
          type={mode}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => event.target.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={style}
        />
      </View>
    </Row>
  );
}
