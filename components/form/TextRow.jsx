import { Row } from '../Row';
import { Text } from '../Text';
import { Input } from './Input';

/** A form row that is typed into. `unit` follows the text. */
export function TextRow({ icon, label, hint, error, unit, placeholder = 'Optional', ...props }) {
  return (
    <Row icon={icon} label={label} hint={hint} error={error}>
      <Input
        label={unit ? `${label} in ${unit}` : label}
        error={error}
        placeholder={placeholder}
        className="min-h-14 min-w-0 flex-1 rounded-sm px-2"
        style={{ textAlign: 'right' }}
        {...props}
      />
      {unit && <Text tone="textSoft">{unit}</Text>}
    </Row>
  );
}
