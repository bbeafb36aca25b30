import { useWatch } from 'react-hook-form';
import { folded } from '#rules/text';
import { Chip } from '@/components/Chip';
import { ChipStrip } from '@/components/ChipStrip';
import { fillIn } from '@/components/form/fillIn';
import { REQUEST_FIELD_LABELS } from '@/constants/labels';
import { recentKey } from './recents';
import { useRecents } from './useRecents';

/** Offers a text field's recent values, narrowed by what is typed. */
export function RecentText({ form, name }) {
  const [recents] = useRecents();
  const [value, type] = useWatch({ control: form.control, name: [name, 'type'] });
  const typed = folded(value.trim());
  const offered = recents[recentKey(name, type)]?.filter((text) => text !== value && folded(text).includes(typed));
  if (!offered?.length) return null;

  const label = `Recent ${REQUEST_FIELD_LABELS[name].toLowerCase()}`;
  return (
    <ChipStrip label={label}>
      {offered.map((text) => (
        <Chip
          key={text}
          icon="time-outline"
          label={text}
          aria-label={`${label}: ${text}`}
          onPress={() => fillIn(form, { [name]: text })}
        />
      ))}
    </ChipStrip>
  );
}
