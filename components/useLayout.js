import { useWindowDimensions } from 'react-native';
import { RAIL_FROM, SIDEBAR_FROM } from '@/constants/theme';

/** `wide` screens have a rail in place of the tabs; `roomy` ones a full sidebar, and room for a side panel. */
export function useLayout() {
  const { width } = useWindowDimensions();
  return { wide: width >= RAIL_FROM, roomy: width >= SIDEBAR_FROM };
}
