import { useMemo, useState } from 'react';
import { Refusal } from '#rules/failures';
import { useProject } from '@/store/project';
import { readImport } from './reading/readImport';

/** A file as the device reads it under the admin's answers so far. `reading.refusal` says why it cannot be read. */
export function useReading(kind, file) {
  const zone = useProject().time_zone;
  const [answers, setAnswers] = useState({});
  const reading = useMemo(() => {
    try {
      return readImport(kind, file.sheets, zone, answers);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { refusal: error, questions: [], rowCount: 0 };
    }
  }, [kind, file, zone, answers]);

  // What was said of one sheet does not hold for another.
  const onAnswer = (id, answer) => setAnswers({ ...(id !== 'sheet' && answers), [id]: answer });

  function onMatch(field, index) {
    const displaced = Object.keys(reading.matched).filter((other) => reading.matched[other] === index);
    const freed = Object.fromEntries(displaced.map((other) => [other, null]));
    onAnswer('columns', { ...answers.columns, ...freed, [field]: index });
  }

  return { reading, answers, onAnswer, onMatch };
}
