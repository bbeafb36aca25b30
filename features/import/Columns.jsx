import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { PickerRow } from '@/components/form/PickerRow';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { listOf } from '@/utils/format';
import { COLUMNS, columnLetter } from './reading/columns';

const nameOf = ({ columns }, index) => columns[index].heading.slice(0, 60) || `Column ${columnLetter(index)}`;

/** Chooses the file's column for one field. */
export function ColumnRow({ kind, field, reading, onMatch }) {
  const options = reading.columns.map(({ sample }, index) => ({
    value: index,
    label: nameOf(reading, index),
    detail: sample?.slice(0, 80) ?? 'Empty',
  }));
  return (
    <PickerRow
      label={COLUMNS[kind][field].heading}
      placeholder="No column"
      none="No column"
      searchLabel="Search the columns"
      options={options}
      value={reading.matched[field] ?? null}
      onChange={(index) => onMatch(field, index)}
    />
  );
}

/** How the file's columns were matched, with the way to change it. */
export function MatchedColumns({ kind, reading, onMatch }) {
  const [changing, setChanging] = useState(false);
  const close = () => setChanging(false);
  const matches = Object.entries(reading.matched).filter(([, index]) => index !== null);
  const unused = reading.columns.flatMap(({ sample }, index) =>
    sample && !matches.some(([, used]) => used === index) ? [nameOf(reading, index)] : [],
  );

  function matchWords([field, index]) {
    const [theirs, ours] = [nameOf(reading, index), COLUMNS[kind][field].heading];
    return theirs.toLowerCase().startsWith(ours.toLowerCase()) ? theirs : `${theirs} → ${ours}`;
  }

  return (
    <>
      <Row icon="grid-outline" label="Columns" value={`${matches.length} matched`} onPress={() => setChanging(true)} />
      <View className="-mt-px gap-2 border-b border-line bg-card px-4 pb-3">
        <View className="flex-row flex-wrap gap-1.5">
          {matches.map((match) => (
            <View key={match[0]} className="max-w-full rounded-sm bg-fill px-2 py-1">
              <Text size="caption" weight="semibold" tone="textSoft">
                {matchWords(match)}
              </Text>
            </View>
          ))}
        </View>
        {unused.length > 0 && (
          <Text size="small" tone="textSoft" numberOfLines={3}>
            Not imported: {listOf(unused)}
          </Text>
        )}
      </View>
      {changing && (
        <Dialog tall title="Match the columns" onClose={close} footer={<Button main label="Done" onPress={close} />}>
          <ScrollView keyboardShouldPersistTaps="handled">
            {Object.keys(COLUMNS[kind]).map((field) => (
              <ColumnRow key={field} {...{ kind, field, reading, onMatch }} />
            ))}
          </ScrollView>
        </Dialog>
      )}
    </>
  );
}
