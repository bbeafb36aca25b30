import { View } from 'react-native';
import { STATUS_ICONS, STATUS_LABELS } from '@/constants/labels';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

export function Badge({ label, icon, tone = 'textSoft', fill = 'fill' }) {
  const { colors } = useTheme();
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[fill] ?? fill }}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text size="caption" weight="semibold" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function StatusBadge({ status }) {
  const { text, fill } = useTheme().colors.status[status];
  return <Badge label={STATUS_LABELS[status]} icon={STATUS_ICONS[status]} tone={text} fill={fill} />;
}

export function WaitingBadge() {
  return <Badge label="Waiting to sync" icon="cloud-upload-outline" tone="warning" fill="warningTint" />;
}

/** An orange count. It draws nothing for none. */
export function CountBadge({ count, className = '' }) {
  if (!count) return null;
  return (
    <View className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-brand px-1 ${className}`}>
      <Text size="caption" weight="bold" tone="onBrand" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
