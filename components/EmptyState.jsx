import { View } from 'react-native';
import { IconDisc } from './Fact';
import { Text } from './Text';

/** Says what belongs here. Its children are the action that fills it. */
export function EmptyState({ icon, title, text, children }) {
  return (
    <View className="w-full max-w-md grow items-center justify-center gap-2 self-center px-6 py-10">
      <IconDisc icon={icon} size={72} />
      <Text role="heading" aria-level={2} size="heading" weight="bold" className="mt-2 text-center">
        {title}
      </Text>
      {Boolean(text) && (
        <Text tone="textSoft" className="text-center">
          {text}
        </Text>
      )}
      {children && <View className="mt-3 gap-2">{children}</View>}
    </View>
  );
}
