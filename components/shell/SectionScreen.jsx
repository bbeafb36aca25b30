import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/utils/navigation';
import { Button, IconButton } from '../Button';
import { Text } from '../Text';
import { ThemeScope } from '../theme';
import { ScreenChrome } from './ScreenChrome';

/** True beside the sidebar, where a section's header is plain rather than orange. */
export const BesideSidebar = createContext(false);

/** What the app has to say under the header of whichever section is in front, such as that it is offline. */
export const SectionNotices = createContext(null);

/** The main action of a section's header. */
export function HeaderButton(props) {
  if (useContext(BesideSidebar)) return <Button look="brand" {...props} />;
  return (
    <ThemeScope scheme="light">
      <Button {...props} />
    </ThemeScope>
  );
}

export function HeaderIconButton(props) {
  return <IconButton look={useContext(BesideSidebar) ? 'soft' : 'onBrand'} {...props} />;
}

/** A main section, under the orange header. `above` goes over the title; `backTo` adds a way back on phones. */
export function SectionScreen({ title, subtitle, above, actions, backTo, children }) {
  const plain = useContext(BesideSidebar);
  const notices = useContext(SectionNotices);
  const insets = useSafeAreaInsets();
  const tone = plain ? 'text' : 'onBrand';
  return (
    <View className="flex-1 bg-page">
      <ScreenChrome title={title} statusBar={plain ? undefined : 'dark'} />
      <View
        className={plain ? 'border-b border-line bg-card' : 'bg-brand'}
        style={{ paddingTop: plain ? 0 : insets.top }}
      >
        <View
          className={`w-full flex-row items-center gap-3 self-center ${plain ? 'min-h-[72px] px-6 py-2' : 'max-w-3xl p-4'}`}
        >
          {backTo && !plain && <HeaderIconButton label="Back" icon="arrow-back" onPress={() => goBack(backTo)} />}
          <View className="flex-1">
            {!plain && above}
            <Text
              role="heading"
              size={plain || above ? 'title' : 'display'}
              weight="bold"
              tone={tone}
              numberOfLines={1}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text size="small" tone={plain ? 'textSoft' : tone} numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions && <View className="flex-row items-center gap-2">{actions}</View>}
        </View>
      </View>
      {notices}
      {children}
    </View>
  );
}
