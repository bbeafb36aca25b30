import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { usesTwelveHours } from '@/utils/format';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Row } from '../Row';
import { useTheme } from '../theme';

// The pickers run in UTC on the site's wall values, so that neither zone's clock changes can shift them.
const MODES = {
  date: { toDate: (date) => new Date(`${date}T12:00:00Z`), fromDate: (date) => date.toISOString().slice(0, 10) },
  time: { toDate: (time) => new Date(`2000-01-01T${time}:00Z`), fromDate: (date) => date.toISOString().slice(11, 16) },
};

/** A row that opens the platform's date or time picker. With no value yet, that opens at `suggested`. */
export function ClockRow({ mode, value, suggested, shown, onChange, ...row }) {
  const { scheme, colors } = useTheme();
  const [draft, setDraft] = useState(null);
  const { toDate, fromDate } = MODES[mode];
  const pickerFor = (current, take) => ({
    mode,
    value: toDate(current),
    timeZoneName: 'UTC',
    onChange: (event, picked) => event.type === 'set' && take(fromDate(picked)),
  });

  function open() {
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...pickerFor(value || suggested, onChange), is24Hour: !usesTwelveHours() });
    else setDraft(value || suggested);
  }

  function finish() {
    onChange(draft);
    setDraft(null);
  }

  return (
    <>
      <Row {...row} value={shown} placeholder="Choose" onPress={open} />
      {draft && (
        <Dialog title={row.label} onClose={() => setDraft(null)} footer={<Button main label="Done" onPress={finish} />}>
          <DateTimePicker
            {...pickerFor(draft, setDraft)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={colors.brandText}
            style={{ alignSelf: 'center' }}
          />
        </Dialog>
      )}
    </>
  );
}
