import { View } from 'react-native';
import { FieldNote } from './form/FieldNote';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const LINE = 'min-h-14 flex-row items-center gap-3 px-4';

/**
 * An edge-to-edge row: icon, label, and at the right a `value`, its `placeholder` or `children`.
 * With `onPress` it is a button with a chevron. A `hint` or an `error` goes underneath.
 */
export function Row({ icon, label, value, placeholder, hint, error, tone, onPress, children }) {
  const shown = value || placeholder;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'brandText'} />}
      <Text tone={tone} className={shown || children ? 'max-w-[60%] py-2' : 'flex-1 py-2'}>
        {label}
      </Text>
      {Boolean(shown) && (
        <Text tone={value ? 'text' : 'textHint'} numberOfLines={2} className="flex-1 text-right">
          {shown}
        </Text>
      )}
      {children}
      {onPress && <Icon name="chevron-forward" size={18} tone="textHint" />}
    </>
  );
  return (
    <View className="border-b border-line">
      {onPress ? (
        <Touch aria-label={shown ? `${label}: ${shown}` : label} onPress={onPress} className={LINE}>
          {content}
        </Touch>
      ) : (
        <View className={LINE}>{content}</View>
      )}
      <FieldNote hint={hint} error={error} className="px-4 pb-3" />
    </View>
  );
}
