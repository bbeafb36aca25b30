import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { TextRow } from '@/components/form/TextRow';
import { useCompanies } from './queries';
import { suggestCompanies } from './suggestCompanies';

/**
 * A text field that offers the project's companies as it is typed into, and shows `otherwise` while it has none.
 * `row` draws it as an edge-to-edge form row.
 */
export function CompanyField({ row, otherwise, ...field }) {
  // Never switched off again: a tap on a suggestion takes the focus first, and the suggestion must still be there.
  const [entered, setEntered] = useState(false);
  const companies = useCompanies(entered);
  const suggestions = entered ? suggestCompanies(companies, field.value ?? '') : [];
  const Entry = row ? TextRow : TextField;

  return (
    <View>
      <Entry autoCapitalize="words" autoCorrect={false} onFocus={() => setEntered(true)} {...field} />
      {suggestions.length === 0 && otherwise}
      {suggestions.length > 0 && (
        <View
          role="group"
          aria-label="Suggestions"
          className={`flex-row flex-wrap gap-2 ${row ? 'border-b border-line px-4 py-2' : 'pt-2'}`}
        >
          {suggestions.map((company) => (
            <Chip key={company} label={company} onPress={() => field.onChange(company)} />
          ))}
        </View>
      )}
    </View>
  );
}
