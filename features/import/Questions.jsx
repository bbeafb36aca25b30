import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ChoiceCard } from '@/components/ChoiceCard';
import { Row } from '@/components/Row';
import { ColumnRow } from './Columns';
import { QUESTION_WORDS } from './questionWords';
import { COLUMNS } from './reading/columns';

/** Something that the file leaves open. The answer holds for all its rows. */
export function OpenQuestion({ question, onAnswer, ...matching }) {
  const { id, field, choices } = question;
  if (id === 'column') {
    return (
      <Card title={`Which column holds the ${COLUMNS[matching.kind][field].heading.toLowerCase()}?`}>
        <View className="-mx-4 border-t border-line">
          <ColumnRow field={field} {...matching} />
        </View>
      </Card>
    );
  }
  const { ask, label } = QUESTION_WORDS[id];
  return (
    <Card title={ask(question)}>
      <View role="radiogroup" aria-label={ask(question)} className="gap-2">
        {choices.map((choice) => (
          <ChoiceCard key={String(choice)} label={label(choice, question)} onPress={() => onAnswer(id, choice)} />
        ))}
      </View>
    </Card>
  );
}

/** Pressing it asks the question again. */
export function AnsweredQuestion({ question, onAnswer }) {
  const { name, label } = QUESTION_WORDS[question.id];
  const reopen = () => onAnswer(question.id, undefined);
  return <Row icon="help-circle-outline" label={name} value={label(question.answer, question)} onPress={reopen} />;
}
