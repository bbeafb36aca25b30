import { View } from 'react-native';
import { sentenceFor } from '@/constants/refusals';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { box: 'bg-brandTint', tone: 'brandText', icon: 'information-circle' },
  warning: { box: 'bg-warningTint', tone: 'warning', icon: 'warning' },
  danger: { box: 'bg-dangerTint', tone: 'danger', icon: 'alert-circle' },
  success: { box: 'bg-successTint', tone: 'success', icon: 'checkmark-circle' },
};

/** A notice inside a screen. Children, such as buttons, go below its text. */
export function Banner({ kind = 'info', icon, title, text, className = '', children }) {
  const { box, tone, icon: usualIcon } = KINDS[kind];
  return (
    <View role={kind === 'info' ? undefined : 'alert'} className={`gap-3 rounded-md p-3 ${box} ${className}`}>
      <View className="flex-row gap-2">
        <Icon name={icon ?? usualIcon} size={19} tone={tone} />
        <View className="flex-1 gap-0.5">
          {Boolean(title) && (
            <Text size="small" weight="semibold" tone={tone}>
              {title}
            </Text>
          )}
          {Boolean(text) && (
            <Text size="small" tone={tone}>
              {text}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Says why a write failed. It draws nothing without an error. */
export function FailureBanner({ error, ...props }) {
  return error ? <Banner kind="danger" text={sentenceFor(error)} {...props} /> : null;
}
