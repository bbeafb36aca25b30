import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';

const FILLS = { danger: 'bg-dangerTint', warning: 'bg-warningTint', textSoft: 'bg-fill' };

/** One line under a section's header, which leads to where it is dealt with. */
export function Strip({ icon, tone, text, onPress }) {
  return (
    <Touch
      aria-label={text}
      aria-live="polite"
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-2 px-4 py-1 ${FILLS[tone]}`}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text size="small" weight="semibold" tone={tone} className="flex-1">
        {text}
      </Text>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Touch>
  );
}
