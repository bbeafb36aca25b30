import { FlatList, View } from 'react-native';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { ChosenMark } from './ChosenMark';
import { SearchField } from './SearchField';

function Option({ option, chosen, multiple, onPress }) {
  return (
    <Touch
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      aria-label={option.detail ? `${option.label}, ${option.detail}` : option.label}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-line px-4 py-2"
    >
      {option.leading}
      <View className="flex-1">
        <Text weight={chosen ? 'semibold' : 'regular'} numberOfLines={2}>
          {option.label}
        </Text>
        {Boolean(option.detail) && (
          <Text size="small" tone="textHint" numberOfLines={1}>
            {option.detail}
          </Text>
        )}
      </View>
      <ChosenMark chosen={chosen} multiple={multiple} />
    </Touch>
  );
}

/**
 * A full sheet with search. The caller does the searching; `options` are `{ value, label, detail?, leading? }`.
 * With `multiple`, `value` is a list and the sheet stays open until Done. `none` labels a choice of null.
 * A `short` one has no search and is only as high as its options, which keeps them under the thumb.
 */
export function PickerSheet(props) {
  const {
    title,
    options,
    value,
    onChange,
    onClose,
    multiple,
    short,
    none,
    search,
    onSearch,
    searchLabel,
    empty,
    onEndReached,
    listFoot,
  } = props;
  const isChosen = (option) => (multiple ? value.includes(option.value) : option.value === value);

  function choose(option) {
    if (multiple) {
      onChange(isChosen(option) ? value.filter((other) => other !== option.value) : [...value, option.value]);
    } else {
      onClose();
      onChange(option.value);
    }
  }

  const listed = none && !search && options.length ? [{ value: null, label: none }, ...options] : options;
  const keyOf = (option) => String(option.value);
  const optionFor = (option) => (
    <Option
      key={keyOf(option)}
      option={option}
      chosen={isChosen(option)}
      multiple={multiple}
      onPress={() => choose(option)}
    />
  );
  const frame = { title, onClose, footer: multiple && <Button main label="Done" onPress={onClose} /> };

  if (short) {
    return <Dialog {...frame}>{listed.length ? <View className="-mx-4">{listed.map(optionFor)}</View> : empty}</Dialog>;
  }
  return (
    <Dialog tall {...frame}>
      <SearchField label={searchLabel} value={search} onChange={onSearch} className="mx-4 mb-2 mt-1" />
      <FlatList
        data={listed}
        extraData={value}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        onEndReached={onEndReached}
        ListFooterComponent={listFoot}
        ListEmptyComponent={empty}
        renderItem={({ item }) => optionFor(item)}
      />
    </Dialog>
  );
}
