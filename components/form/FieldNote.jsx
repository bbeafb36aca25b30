import { Text } from '../Text';

/** A field's error or, without one, its hint. */
export function FieldNote({ hint, error, className }) {
  if (!hint && !error) return null;
  return (
    <Text role={error ? 'alert' : undefined} size="small" tone={error ? 'danger' : 'textHint'} className={className}>
      {error || hint}
    </Text>
  );
}
