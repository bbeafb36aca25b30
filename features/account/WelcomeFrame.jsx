import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { ScreenChrome } from '@/components/shell/ScreenChrome';
import { Text } from '@/components/Text';
import { ThemeScope, useTheme } from '@/components/theme';
import { TypeIcon } from '@/components/TypeIcon';
import { useLayout } from '@/components/useLayout';
import { Wordmark } from '@/components/Wordmark';
import { formatShortTime } from '@/utils/format';

const PICTURED = [
  { type: 'delivery', time: '06:00', title: 'Level 4 drywall', top: 0, height: 132 },
  { type: 'crane', time: '07:00', title: 'Rebar bundles', top: 64, height: 112 },
  { type: 'concrete', time: '06:30', title: 'Stair 2 landings', top: 26, height: 92 },
];

function BoardPicture() {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="mt-2 flex-row gap-1.5">
      {PICTURED.map(({ type, time, title, top, height }) => (
        <View
          key={type}
          className="flex-1 gap-0.5 rounded-sm p-2"
          style={{ marginTop: top, height, backgroundColor: colors.type[type].solid }}
        >
          <View className="flex-row items-center gap-1">
            <TypeIcon type={type} size={15} color={colors.onSolid} />
            <Text size="caption" tone="onSolid" allowFontScaling={false} className="flex-1">
              {formatShortTime(time)}
            </Text>
            <Icon name="checkmark-circle" size={14} tone="onSolid" />
          </View>
          <Text size="small" weight="semibold" tone="onSolid" allowFontScaling={false} numberOfLines={2}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The screens before the app: the mark on black, over or beside a sheet. The black gives way to the keyboard. */
export function WelcomeFrame({ title, text, children }) {
  const { wide } = useLayout();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { scheme } = useTheme();
  return (
    <ThemeScope
      scheme="dark"
      className={wide ? 'flex-1 flex-row bg-page' : 'flex-1 bg-page'}
      style={{ paddingTop: insets.top }}
    >
      <ScreenChrome title={title} statusBar="light" />
      <View className="flex-1 items-center justify-center overflow-hidden px-7">
        <View className="w-full max-w-md gap-4">
          <Wordmark large />
          <Text size="heading" tone="textSoft">
            Every delivery, crane pick and pour on one board.
          </Text>
          {height >= 760 && <BoardPicture />}
        </View>
      </View>
      <ThemeScope
        scheme={scheme}
        className={wide ? 'flex-1 bg-card' : 'shrink rounded-t-xl bg-card'}
        style={{ paddingBottom: insets.bottom }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-md grow justify-center gap-3 self-center p-6"
        >
          <Text role="heading" size="title" weight="bold">
            {title}
          </Text>
          <Text tone="textSoft">{text}</Text>
          {children}
        </ScrollView>
      </ThemeScope>
    </ThemeScope>
  );
}
