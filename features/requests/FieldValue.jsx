import { TYPE_LABELS } from '@/constants/labels';
import { useSite } from '@/features/setup/site';
import { useMemberName } from '@/features/team/people';
import { useProject } from '@/store/project';
import { formatAmount, formatMoment } from '@/utils/format';

export const isBlank = (value) => value == null || value.length === 0;

/** A person's name, for use inside a Text. */
export function MemberName({ id }) {
  return useMemberName(id);
}

/** The value of one of a request's fields in words, for use inside a Text. */
export function FieldValue({ field, value }) {
  const { time_zone, units } = useProject();
  const site = useSite();
  if (isBlank(value)) return 'none';
  switch (field) {
    case 'type':
      return TYPE_LABELS[value];
    case 'starts_at':
    case 'ends_at':
    case 'actual_start':
    case 'actual_end':
      return formatMoment(value, time_zone);
    case 'gate_id':
    case 'feature_id':
      return site.nameOf(value);
    case 'equipment_ids':
      return value.map(site.nameOf).sort().join(', ');
    case 'escort_id':
    case 'assignee_id':
    case 'created_by':
      return <MemberName id={value} />;
    case 'load_kg':
      return formatAmount(value, 'weight', units);
    case 'volume_m3':
      return formatAmount(value, 'volume', units);
    default:
      return value;
  }
}
