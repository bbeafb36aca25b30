import { changedFields } from '#rules/request';
import { readValues, valuesOf } from './formValues';

const project = { time_zone: 'America/New_York', units: 'imperial' };
const blank = { ...valuesOf({}, project), date: '2027-06-15', start: '09:00', end: '10:00' };

test('a weight in pounds is stored in kilograms, unrounded', () => {
  const { fields } = readValues({ ...blank, type: 'crane', title: 'Chiller', load_kg: '4,500' }, project);
  expect(fields).toMatchObject({ load_kg: 4500 * 0.45359237, starts_at: '2027-06-15T13:00:00.000Z' });
});

test('each problem is given to the input that has it', () => {
  const { problems } = readValues({ ...blank, type: 'crane', title: ' ', end: '23:00', load_kg: 'heavy' }, project);
  expect(problems).toEqual({
    title: 'Say what is coming.',
    end: 'That is 14 hours. The most is 12.',
    load_kg: 'Enter a number.',
  });
});

test('a form saved untouched changes nothing, in the repeated hour and with a weight typed in other units', () => {
  const original = {
    type: 'crane',
    title: 'Chiller',
    equipment_ids: [],
    load_kg: 1000,
    starts_at: '2027-11-07T06:30:00+00:00',
    ends_at: '2027-11-07T08:00:00+00:00',
  };
  expect(changedFields(original, readValues(valuesOf(original, project), project, original).fields)).toEqual({});
});
