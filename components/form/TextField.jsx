import { View } from 'react-native';
import { Text } from '../Text';
import { FieldNote } from './FieldNote';
import { Input } from './Input';

/** A boxed text field under its label. */
export function TextField({ label, hint, error, multiline, className = '', ...props }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text aria-hidden size="small" weight="semibold">
        {label}
      </Text>
      <Input
        label={label}
        error={error}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={`rounded-md border bg-field px-3.5 py-3 ${multiline ? 'min-h-24' : 'min-h-12'} ${error ? 'border-danger' : 'border-fieldBorder'}`}
        {...props}
      />
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
