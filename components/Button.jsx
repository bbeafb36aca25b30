import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touch } from './Touch';

const LOOKS = {
  strong: { box: 'bg-strong', tone: 'onStrong' },
  brand: { box: 'bg-brand', tone: 'onBrand' },
  tint: { box: 'border border-brandLine bg-brandTint', tone: 'brandText' },
  soft: { box: 'bg-fill', tone: 'text' },
  card: { box: 'bg-card', tone: 'text' },
  danger: { box: 'bg-dangerTint', tone: 'danger' },
  plain: { box: '', tone: 'brandText' },
  onBrand: { box: 'bg-brandShade', tone: 'onBrand' },
};

/** `main` is for a screen's one main action. */
export function Button({ label, icon, look = 'strong', main, busy, disabled, className = '', ...props }) {
  const { box, tone } = LOOKS[look];
  const { colors } = useTheme();
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-md px-4 py-2 ${main ? 'min-h-14' : 'min-h-12'} ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({ label, icon, look = 'soft', disabled, className = '', ...props }) {
  const { box, tone } = LOOKS[look];
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      className={`h-12 w-12 items-center justify-center rounded-md ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}
