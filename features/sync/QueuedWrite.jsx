import { View } from 'react-native';
import { Text } from '@/components/Text';
import { REQUEST_FIELD_LABELS } from '@/constants/labels';
import { QueuedPhotoThumb } from '@/features/photos/QueuedPhotoThumb';
import { useProjects } from '@/features/projects/queries';
import { deviceZone, dotted, formatMoment, formatSpan } from '@/utils/format';

const TYPED_FIELDS = ['title', 'company', 'load_description', 'mix_design', 'notes'];

/** What was typed into a write, a line for each part. */
function typedLines(item, zone) {
  const fields = item.creates?.[0] ?? item.args?.fields ?? {};
  const { starts_at, ends_at } = { ...item.base, ...fields };
  return [
    item.text,
    (fields.starts_at || fields.ends_at) && formatSpan(starts_at, ends_at, zone),
    ...TYPED_FIELDS.filter((field) => fields[field] && !item.summary.endsWith(fields[field])).map(
      (field) => `${REQUEST_FIELD_LABELS[field]}: ${fields[field]}`,
    ),
  ].filter(Boolean);
}

/** An unsent write in words. Its text can be selected, so that it can be copied even if it can never be sent. */
export function QueuedWrite({ item }) {
  const project = useProjects().data?.find(({ id }) => id === item.projectId);
  const zone = project?.time_zone ?? deviceZone();
  const typed = typedLines(item, zone).join('\n');
  return (
    <View className="flex-row gap-3">
      <QueuedPhotoThumb item={item} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{item.summary}</Text>
        {Boolean(typed) && <Text selectable>{typed}</Text>}
        <Text size="small" tone="textHint">
          {dotted(project?.name, `Saved ${formatMoment(item.order, zone)}`)}
        </Text>
      </View>
    </View>
  );
}
