import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from './theme';

/** An Ionicon. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[tone] ?? tone} aria-hidden />;
}
