import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/EmptyState';
import { PickerSheet } from '@/components/form/PickerSheet';
import { Loaded } from '@/components/Loaded';
import { MorePages } from '@/components/MorePages';
import { Row } from '@/components/Row';
import { readMoreOf } from '@/store/usePagedQuery';
import { dotted } from '@/utils/format';
import { useMemberName, usePeopleSearch } from './people';
import { useRecentPeople } from './useRecentPeople';

/** The one way to choose a person. `onChange` gets their id, or null for `none`, and then their membership. */
export function PeoplePicker({ onChange, ...sheet }) {
  const [search, setSearch] = useState('');
  const found = usePeopleSearch(search);
  const [lastPicked, notePicked] = useRecentPeople();
  const recent = search.trim() ? [] : lastPicked;
  const isRecent = (person) => recent.some(({ user_id }) => user_id === person.user_id);
  const people = [...recent, ...(found.data ?? []).filter((person) => !isRecent(person))];

  function pick(userId) {
    const picked = people.find((person) => person.user_id === userId);
    if (picked) notePicked(userId);
    onChange(userId, picked);
  }

  return (
    <PickerSheet
      {...sheet}
      search={search}
      onSearch={setSearch}
      searchLabel="Name, company or e-mail"
      options={people.map((person) => ({
        value: person.user_id,
        label: person.display_name,
        detail: dotted(isRecent(person) && 'Recent', person.company),
        leading: <Avatar name={person.display_name} size={40} />,
      }))}
      onChange={pick}
      onEndReached={readMoreOf(found)}
      listFoot={<MorePages query={found} />}
      empty={
        <Loaded query={found}>
          {() => (
            <EmptyState
              icon="search"
              title="Nobody matches"
              text="Only people who have joined the project are listed."
            />
          )}
        </Loaded>
      }
    />
  );
}

/** A form row that opens the people picker. */
export function PersonRow({ label, value, onChange, none = 'Nobody', placeholder = 'Choose', ...row }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        {...row}
        label={label}
        value={useMemberName(value)}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PeoplePicker title={label} value={value} none={none} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
