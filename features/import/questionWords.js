import { parseAmount } from '#rules/units';
import { TYPE_LABELS } from '@/constants/labels';
import { dateFormatter, formatMinutes } from '@/utils/format';

/** With its weekday and its month in words, so that a misread date stands out. */
export const spelledDate = dateFormatter({ weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' });

const UNIT_NAMES = {
  kg: 'Kilograms',
  lb: 'Pounds',
  m3: 'Cubic metres',
  yd3: 'Cubic yards',
  shortTon: 'US tons of 2,000 lb',
  tonne: 'Metric tonnes of 1,000 kg',
};
const ORDER_NAMES = { monthFirst: 'Month first', dayFirst: 'Day first' };

const unitQuestion = (measures) => ({
  name: `Unit of ${measures}`,
  ask: ({ sample }) => `What unit are ${measures} such as ${sample} in?`,
  label: (unit) => UNIT_NAMES[unit],
});

/** For each question of the reader: its short name, how it is asked, and the label of each choice. */
export const QUESTION_WORDS = {
  sheet: { name: 'Sheet', ask: () => 'Which sheet do you want to import?', label: String },
  headed: {
    name: 'First row',
    ask: ({ row, sample }) => `Row ${row} starts with “${sample.slice(0, 40)}”. What is in that row?`,
    label: (headed) => (headed ? 'Column headings' : 'Data to import'),
  },
  dateOrder: {
    name: 'Dates',
    ask: ({ sample }) => `Which day is ${sample}?`,
    label: (order, { readings }) => ORDER_NAMES[order] + (readings[order] ? `: ${spelledDate(readings[order])}` : ''),
  },
  year: { name: 'Year', ask: ({ sample }) => `Which year are dates such as ${sample} in?`, label: String },
  type: {
    name: 'Type',
    ask: () => 'No column gives the type. What are these bookings?',
    label: (type) => TYPE_LABELS[type],
  },
  minutes: { name: 'Length', ask: () => 'No column gives the end. How long is each booking?', label: formatMinutes },
  durationUnit: {
    name: 'Durations',
    ask: ({ sample }) => `Is a duration of ${sample} in minutes or in hours?`,
    label: (minutes) => (minutes === 1 ? 'Minutes' : 'Hours'),
  },
  weightUnit: unitQuestion('weights'),
  volumeUnit: unitQuestion('volumes'),
  ton: { ...unitQuestion('tons'), name: 'Tons', ask: () => 'Which tons are the weights in?' },
  decimalMark: {
    name: 'Numbers',
    ask: ({ sample }) => `How much is ${sample}?`,
    label: (mark, { sample }) =>
      sample.includes(mark) ? `About ${Math.round(parseAmount(sample, mark))}` : String(parseAmount(sample, mark)),
  },
};
