import { View } from 'react-native';
import { Text } from '@/components/Text';
import { REQUEST_FIELD_LABELS } from '@/constants/labels';
import { FieldValue } from '@/features/requests/FieldValue';
import { useProject } from '@/store/project';
import { formatSpan } from '@/utils/format';

function Side({ word, children, ...look }) {
  return (
    <View className="flex-row gap-2">
      <Text size="small" tone="textHint" className="min-w-8">
        {word}
      </Text>
      <Text size="small" numberOfLines={3} className="flex-1" {...look}>
        {children}
      </Text>
    </View>
  );
}

/** The fields that changed, each as it was and as it is. `former` holds their earlier values. */
export function WasNow({ request, former, title }) {
  const zone = useProject().time_zone;
  const { starts_at, ends_at, ...others } = former;
  const spanOf = (copy) => formatSpan(copy.starts_at, copy.ends_at, zone);
  const changes = Object.keys(others).map((field) => ({
    label: REQUEST_FIELD_LABELS[field],
    was: <FieldValue field={field} value={former[field]} />,
    now: <FieldValue field={field} value={request[field]} />,
  }));
  if (starts_at || ends_at) {
    changes.unshift({ label: 'Time', was: spanOf({ ...request, ...former }), now: spanOf(request) });
  }
  if (changes.length === 0 && !title) return null;

  return (
    <View className="gap-2 rounded-md bg-page p-3">
      {Boolean(title) && (
        <Text size="small" weight="semibold" numberOfLines={4}>
          {title}
        </Text>
      )}
      {changes.map(({ label, was, now }) => (
        <View key={label}>
          <Text size="caption" weight="semibold" tone="textHint">
            {label}
          </Text>
          <Side word="Was" tone="textSoft">
            {was}
          </Side>
          <Side word="Now" weight="semibold">
            {now}
          </Side>
        </View>
      ))}
    </View>
  );
}
