import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** A short choice to tap. With `chosen` it is a toggle; without, a plain button. */
export function Chip({ label, icon, chosen, ...props }) {
  const tone = chosen ? 'onStrong' : 'text';
  return (
    <Touch
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={chosen}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4 ${chosen ? 'bg-strong' : 'bg-fill'}`}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text size="small" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Touch>
  );
}
