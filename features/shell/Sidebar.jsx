import { usePathname } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ThemeScope } from '@/components/theme';
import { Touch } from '@/components/Touch';
import { useLayout } from '@/components/useLayout';
import { Mark, Wordmark } from '@/components/Wordmark';
import { useDestinations } from './destinations';
import { useDestinationLink } from './useDestinationLink';

function Entry({ destination }) {
  const { roomy } = useLayout();
  const { count, link } = useDestinationLink(destination);
  const active = usePathname() === destination.href;
  return (
    <Touch
      {...link}
      aria-current={active ? 'page' : undefined}
      className="min-h-12 flex-row items-center gap-3.5 px-[23px] hover:bg-card"
    >
      {active && <View className="absolute inset-y-0 left-0 w-[3px] bg-brand" />}
      <Icon name={active ? destination.icon : `${destination.icon}-outline`} tone={active ? 'brand' : 'textHint'} />
      {roomy && (
        <Text
          weight={active ? 'semibold' : 'regular'}
          tone={active ? 'text' : 'textHint'}
          numberOfLines={1}
          className="flex-1"
        >
          {destination.label}
        </Text>
      )}
      <CountBadge count={count} className={roomy ? '' : 'absolute right-2.5 top-1'} />
    </Touch>
  );
}

function Entries({ place }) {
  return useDestinations(place).map((destination) => <Entry key={destination.label} destination={destination} />);
}

export function Sidebar() {
  const { roomy } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <ThemeScope
      scheme="dark"
      role="navigation"
      className="border-r border-line bg-page"
      style={{ width: roomy ? 220 : 68, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="h-16 justify-center px-[18px]">{roomy ? <Wordmark /> : <Mark />}</View>
      <ScrollView contentContainerClassName="grow py-2">
        <Entries place="sidebar" />
        <View className="min-h-4 grow" />
        <Entries place="foot" />
      </ScrollView>
    </ThemeScope>
  );
}
