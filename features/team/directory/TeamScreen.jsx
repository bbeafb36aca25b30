import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { isReadOnly } from '#rules/project';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { Segmented } from '@/components/Segmented';
import { HeaderButton, SectionScreen } from '@/components/shell/SectionScreen';
import { optionsOf } from '@/constants/labels';
import { useProject } from '@/store/project';
import { countOf } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { InvitedList } from '../invitations/InvitedList';
import { AskingButton } from '../joining/AskingButton';
import { usePeopleSearch } from '../people';
import { DirectoryList } from './DirectoryList';
import { PersonCard } from './PersonCard';
import { useTeamSize } from './queries';

const GROUPS = optionsOf({ everyone: 'All', admins: 'Admins', operators: 'Operators' });
const ADMINS_GROUPS = [...GROUPS, { value: 'invited', label: 'Invited' }];

const NO_OPERATORS = (
  <EmptyState
    icon="construct-outline"
    title="No operators yet"
    text="An admin opens a person and chooses the equipment that they operate. They then hear of each booking that needs it."
  />
);

function PeopleList({ search, group, ...list }) {
  return (
    <DirectoryList
      query={usePeopleSearch(search, group)}
      search={search}
      empty={group === 'operators' ? NO_OPERATORS : null}
      keyExtractor={(person) => person.user_id}
      renderItem={({ item }) => <PersonCard person={item} />}
      {...list}
    />
  );
}

const sizeInWords = ({ people, companies }) =>
  countOf(people, 'person', 'people') + (companies ? `, ${countOf(companies, 'company', 'companies')}` : '');

export function TeamScreen() {
  const project = useProject();
  const size = useTeamSize().data;
  const [search, setSearch] = useState('');
  const [chosenGroup, setGroup] = useState('everyone');
  const isAdmin = project.role === 'admin';
  const canInvite = isAdmin && !isReadOnly(project);
  const group = chosenGroup === 'invited' && !isAdmin ? 'everyone' : chosenGroup;
  const open = (screen) => () => router.push(projectPath(project.id, screen));

  const alone = canInvite && size?.people === 1 && group === 'everyone' && !search;
  const waysIn = (
    <EmptyState icon="people-outline" title="Get every trade on the board" text="Every plan has unlimited people.">
      <Button label="Invite by e-mail" icon="mail-outline" onPress={open('invite')} />
      <Button label="Use a join code" icon="qr-code-outline" look="tint" onPress={open('join-code')} />
    </EmptyState>
  );

  return (
    <SectionScreen
      title="Team"
      subtitle={size ? sizeInWords(size) : project.name}
      backTo={projectPath(project.id, 'more')}
      actions={canInvite && <HeaderButton label="Invite" icon="person-add-outline" onPress={open('invite')} />}
    >
      <View className="w-full max-w-3xl gap-2 self-center p-3">
        <AskingButton />
        <SearchField label="Name, company or e-mail" value={search} onChange={setSearch} />
        <Segmented label="Show" options={isAdmin ? ADMINS_GROUPS : GROUPS} value={group} onChange={setGroup} />
      </View>
      {group === 'invited' ? (
        <InvitedList search={search} />
      ) : (
        <PeopleList key={group} search={search} group={group} {...(alone && { ListFooterComponent: waysIn })} />
      )}
    </SectionScreen>
  );
}
