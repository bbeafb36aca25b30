import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { ChipStrip } from '@/components/ChipStrip';
import { Field } from '@/components/form/Field';
import { fillIn } from '@/components/form/fillIn';
import { REQUEST_FIELD_ICONS, REQUEST_FIELD_LABELS } from '@/constants/labels';
import { useMember } from '@/features/team/people';
import { PersonRow } from '@/features/team/PeoplePicker';
import { useRecents } from './useRecents';

function RecentEscort({ id, onPress }) {
  const member = useMember(id);
  if (!member || member.removed_at) return null;
  const name = member.display_name;
  return <Chip icon="time-outline" label={name} aria-label={`Recent escort: ${name}`} onPress={onPress} />;
}

export function EscortRow({ form, original }) {
  const [{ escort_id: recent = [] }] = useRecents();
  const escortId = useWatch({ control: form.control, name: 'escort_id' });

  // A copy or a draft can name someone who has since left, whom the server would refuse.
  const hasLeft = Boolean(useMember(escortId)?.removed_at) && escortId !== original?.escort_id;
  useEffect(() => {
    if (hasLeft) fillIn(form, { escort_id: null });
  }, [hasLeft, form]);

  return (
    <>
      <Field
        as={PersonRow}
        form={form}
        name="escort_id"
        label={REQUEST_FIELD_LABELS.escort_id}
        icon={REQUEST_FIELD_ICONS.escort_id}
        none="No escort"
      />
      {!escortId && recent.length > 0 && (
        <ChipStrip label="Recent escort">
          {recent.map((id) => (
            <RecentEscort key={id} id={id} onPress={() => fillIn(form, { escort_id: id })} />
          ))}
        </ChipStrip>
      )}
    </>
  );
}
