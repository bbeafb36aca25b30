import { View } from 'react-native';

/** A browser's button takes clicks and keys by itself, which spares each of some hundred blocks a press handler. */
export function BlockButton({ onPress, ...props }) {
  return <View role="button" onClick={onPress} className="cursor-pointer active:opacity-60" {...props} />;
}
