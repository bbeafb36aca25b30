import { useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { WaitingBadge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useMember, useMemberName } from '@/features/team/people';
import { useProject } from '@/store/project';
import { personKey } from '@/store/queries';
import { dotted, formatMoment } from '@/utils/format';

/** One's own name is known even when the directory has never been read. */
function useAuthor(userId) {
  const { company } = useProject();
  const profile = useQueryClient().getQueryData(personKey('profile'));
  const [name, member] = [useMemberName(userId), useMember(userId)];
  return !member && profile?.id === userId
    ? { name: profile.display_name, company }
    : { name, company: member?.company };
}

/** A comment or a photo in the thread, under who added it, their company and the site's time. */
export function Said({ row, mark, actions, children }) {
  const zone = useProject().time_zone;
  const { name, company } = useAuthor(row.actor_id);
  return (
    <View role="article" className="flex-row gap-3 py-2">
      <Avatar name={name} size={36} />
      <View className="flex-1 gap-1">
        <Text size="small" tone="textHint">
          <Text size="small" weight="bold">
            {name}
          </Text>{' '}
          {dotted(company, formatMoment(row.at, zone), mark)}
        </Text>
        {children}
        {row.waiting && (
          <View className="flex-row">
            <WaitingBadge />
          </View>
        )}
        {actions}
      </View>
    </View>
  );
}
