import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/utils/navigation';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { ScreenChrome } from './ScreenChrome';
import { BesideSidebar } from './SectionScreen';

/**
 * One job, under a white header, with its main button pinned in `footer`. `backTo` is where back leads
 * after a cold start. A `form` is white throughout, and closes with a cross.
 */
export function TaskScreen({ title, backTo, form, action, footer, children }) {
  const insets = useSafeAreaInsets();
  const paddingTop = useContext(BesideSidebar) ? 0 : insets.top;
  return (
    <View className="flex-1 bg-card" style={{ paddingTop, paddingBottom: insets.bottom }}>
      <ScreenChrome title={title} />
      <View className="border-b border-line">
        <View className="w-full max-w-3xl flex-row items-center gap-3 self-center px-3 py-2">
          <IconButton
            label={form ? 'Close' : 'Back'}
            icon={form ? 'close' : 'arrow-back'}
            onPress={() => goBack(backTo)}
          />
          <Text role="heading" size="heading" weight="semibold" numberOfLines={1} className="flex-1 text-center">
            {title}
          </Text>
          <View className="min-w-12">{action}</View>
        </View>
      </View>
      <View className={`flex-1 ${form ? 'bg-card' : 'bg-page'}`}>{children}</View>
      {footer && (
        <View className="border-t border-line">
          <View className="w-full max-w-3xl gap-2 self-center px-4 py-3">{footer}</View>
        </View>
      )}
    </View>
  );
}
