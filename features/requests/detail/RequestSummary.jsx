import { View } from 'react-native';
import { StatusBadge } from '@/components/Badge';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { TypeIcon } from '@/components/TypeIcon';
import { REQUEST_FIELD_ICONS, REQUEST_FIELD_LABELS, TYPE_LABELS } from '@/constants/labels';
import { punctuality } from '@/features/approvals/gate/punctuality';
import { GateMark } from '@/features/approvals/GateMark';
import { useProject } from '@/store/project';
import { dotted, formatMoment, formatSpan } from '@/utils/format';
import { FieldValue, isBlank } from '../FieldValue';
import { numberOf } from '../requestWrites';

const FACTS = [
  'gate_id',
  'equipment_ids',
  'load_description',
  'load_kg',
  'mix_design',
  'volume_m3',
  'escort_id',
  'assignee_id',
  'feature_id',
];

function Actuals({ request, zone }) {
  const { actual_start, actual_end } = request;
  const started = punctuality(request, actual_start);
  if (!actual_end)
    return <Fact icon="flag-outline" label={`Arrived ${started}`} value={formatMoment(actual_start, zone)} />;
  return (
    <Fact
      icon="stopwatch-outline"
      label={`Actual, started ${started}`}
      value={formatSpan(actual_start, actual_end, zone)}
    />
  );
}

/** Everything that a request says. */
export function RequestSummary({ request }) {
  const zone = useProject().time_zone;
  const { colors } = useTheme();
  const facts = FACTS.filter((field) => !isBlank(request[field]));
  return (
    <>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-2">
          <TypeIcon type={request.type} size={18} />
          <Text size="small" weight="semibold" tone={colors.type[request.type].solid} className="grow">
            {dotted(TYPE_LABELS[request.type], numberOf(request))}
          </Text>
          <GateMark request={request} />
          <View testID="status">
            <StatusBadge status={request.status} />
          </View>
        </View>
        <Text role="heading" aria-level={2} size="title" weight="bold" selectable>
          {request.title}
        </Text>
        <Text tone="textSoft">{dotted(formatSpan(request.starts_at, request.ends_at, zone), request.company)}</Text>
      </View>
      {facts.length > 0 && (
        <View className="flex-row flex-wrap gap-y-3">
          {facts.map((field) => (
            <Fact
              key={field}
              icon={REQUEST_FIELD_ICONS[field]}
              label={REQUEST_FIELD_LABELS[field]}
              value={<FieldValue field={field} value={request[field]} />}
              className={field === 'feature_id' ? 'w-full' : 'w-1/2 pr-2'}
            />
          ))}
        </View>
      )}
      {request.actual_start && <Actuals request={request} zone={zone} />}
      {request.notes && (
        <View className="rounded-md bg-page p-3">
          <Text size="caption" tone="textHint">
            Notes
          </Text>
          <Text selectable>{request.notes}</Text>
        </View>
      )}
    </>
  );
}
