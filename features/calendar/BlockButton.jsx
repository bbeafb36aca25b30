import { TouchableOpacity } from 'react-native';

export function BlockButton(props) {
  return <TouchableOpacity accessibilityRole="button" activeOpacity={0.6} {...props} />;
}
