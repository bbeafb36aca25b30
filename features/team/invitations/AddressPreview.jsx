import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';

const SHOWN_CLOSED = 8;
const LONGEST_SHOWN = 254;

function Sort({ label, entries, icon, tone }) {
  const [open, setOpen] = useState(false);
  const title = `${entries.length.toLocaleString()} ${label}`;
  const shown = (open ? entries : entries.slice(0, SHOWN_CLOSED)).map((entry) => entry.slice(0, LONGEST_SHOWN));
  return (
    <View className="border-b border-line">
      <Touch
        aria-label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-12 flex-row items-center gap-3 px-3 py-2"
      >
        <Icon name={icon} tone={tone} />
        <View className="flex-1">
          <Text size="small" weight="semibold" tone={tone}>
            {title}
          </Text>
          {!open && (
            <Text size="small" tone="textSoft" numberOfLines={1}>
              {shown.join(', ')}
            </Text>
          )}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="textHint" />
      </Touch>
      {open && (
        <Text size="small" tone="textSoft" selectable className="pb-3 pl-[46px] pr-3">
          {shown.join('\n')}
        </Text>
      )}
    </View>
  );
}

/** What was pasted, sorted into new, already here and not an address. Each sort opens to its whole list. */
export function AddressPreview({ fresh, here, mistakes }) {
  const sorts = [
    { label: 'new', entries: fresh, icon: 'person-add', tone: 'success' },
    { label: 'already here', entries: here, icon: 'people', tone: 'textSoft' },
    { label: 'not an address', entries: mistakes, icon: 'alert-circle', tone: 'danger' },
  ].filter((sort) => sort.entries.length > 0);
  if (sorts.length === 0) return null;
  return (
    <View className="overflow-hidden rounded-md border border-line">
      <View className="-mb-px">
        {sorts.map((sort) => (
          <Sort key={sort.label} {...sort} />
        ))}
      </View>
    </View>
  );
}
