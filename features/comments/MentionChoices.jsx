import { useImperativeHandle } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { matches, useMembers, usePeopleSearch } from '@/features/team/people';
import { useUser } from '@/store/UserScope';
import { dotted } from '@/utils/format';

const MOST_CHOICES = 12;

/** The people whom the name that is being typed could mean, the request's own first. Its `ref` has the `first` of them. */
export function MentionChoices({ ref, request, query, onChoose }) {
  const user = useUser();
  const { data = [] } = usePeopleSearch(query);
  const involvedIds = [...new Set([request.escort_id, request.assignee_id, request.created_by])].filter(Boolean);
  const involved = useMembers(involvedIds).filter((person) => matches(person, query));
  const others = data.filter((person) => !involved.some(({ user_id }) => user_id === person.user_id));
  const people = [...involved, ...others].filter((person) => person.user_id !== user.id).slice(0, MOST_CHOICES);
  useImperativeHandle(ref, () => ({ first: people[0] }));
  if (people.length === 0) return null;
  return (
    <View className="max-h-40">
      <ScrollView keyboardShouldPersistTaps="always">
        {people.map((person) => (
          <Touch
            key={person.user_id}
            aria-label={`Mention ${dotted(person.display_name, person.company)}`}
            onPress={() => onChoose(person)}
            className="min-h-12 flex-row items-center gap-3 px-2"
          >
            <Avatar name={person.display_name} size={32} />
            <Text weight="semibold" numberOfLines={1} className="flex-1">
              {person.display_name}{' '}
              <Text size="small" tone="textHint">
                {person.company}
              </Text>
            </Text>
          </Touch>
        ))}
      </ScrollView>
    </View>
  );
}
