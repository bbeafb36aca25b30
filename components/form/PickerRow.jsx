import { useState } from 'react';
import { folded } from '#rules/text';
import { EmptyState } from '../EmptyState';
import { Row } from '../Row';
import { PickerSheet } from './PickerSheet';

const MOST_WITHOUT_SEARCH = 6;

function SearchedSheet({ options, icon, emptyText, ...sheet }) {
  const [search, setSearch] = useState('');
  const [short] = useState(options.length <= MOST_WITHOUT_SEARCH);
  const wanted = folded(search.trim());
  const found = options.filter(({ label, detail = '', keywords = '' }) =>
    folded(`${label} ${detail} ${keywords}`).includes(wanted),
  );
  const empty = wanted ? (
    <EmptyState icon="search" title="Nothing matches" text="Check the spelling, or try fewer letters." />
  ) : (
    <EmptyState icon={icon} title="Nothing to choose yet" text={emptyText} />
  );
  return <PickerSheet {...sheet} short={short} options={found} search={search} onSearch={setSearch} empty={empty} />;
}

/** A row that opens a PickerSheet over a list held on the device. Options may add `keywords` to be found by. */
export function PickerRow({ icon, label, hint, error, placeholder = 'Choose', ...picker }) {
  const [open, setOpen] = useState(false);
  const chosen = picker.multiple ? picker.value : [picker.value];
  const shown = picker.options.filter((option) => chosen.includes(option.value)).map((option) => option.label);
  return (
    <>
      <Row {...{ icon, label, hint, error, placeholder }} value={shown.join(', ')} onPress={() => setOpen(true)} />
      {open && <SearchedSheet {...picker} icon={icon} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}
