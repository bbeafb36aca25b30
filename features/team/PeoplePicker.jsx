import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/EmptyState';
import { PickerSheet } from '@/components/form/PickerSheet';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { useMemberName, usePeopleSearch } from './people';

/** The one way to choose a person. `onChange` gets their id, or null for `none`, and then their membership. */
export function PeoplePicker({ onChange, ...sheet }) {
  const [search, setSearch] = useState('');
  const found = usePeopleSearch(search);
  const people = found.data ?? [];

  return (
    <PickerSheet
      {...sheet}
      search={search}
      onSearch={setSearch}
      searchLabel="Name, company or e-mail"
      options={people.map((person) => ({
        value: person.user_id,
        label: person.display_name,
        detail: person.company,
        leading: <Avatar name={person.display_name} size={40} />,
      }))}
      onChange={(id) =>
        onChange(
          id,
          people.find((person) => person.user_id === id),
        )
      }
      onEndReached={() => found.hasNextPage && !found.isFetching && found.fetchNextPage()}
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
