import { Tabs } from 'expo-router';
import { View } from 'react-native';
import { CountBadge } from '@/components/Badge';
import { withErrorBoundary } from '@/components/ErrorBoundary';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useLayout } from '@/components/useLayout';
import { useDestinations } from './destinations';
import { useDestinationLink } from './useDestinationLink';

function Tab({ destination, active }) {
  const { count, link } = useDestinationLink(destination);
  const tone = active ? 'brandText' : 'textHint';
  return (
    <Touch
      {...link}
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5"
    >
      <View>
        <Icon name={active ? destination.icon : `${destination.icon}-outline`} size={24} tone={tone} />
        <CountBadge count={count} className="absolute -top-1.5 left-4" />
      </View>
      <Text
        size="caption"
        weight={active ? 'semibold' : 'regular'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {destination.label}
      </Text>
    </Touch>
  );
}

function TabBar({ state, insets }) {
  const tabs = useDestinations('tab');
  const { wide } = useLayout();
  const current = state.routes[state.index].name.replace(/[()]/g, '');
  if (wide) return null;
  return (
    <View role="navigation" className="flex-row border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      {tabs.map((tab) => (
        <Tab key={tab.label} destination={tab} active={tab.screen === current} />
      ))}
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={withErrorBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="calendar" />
    </Tabs>
  );
}
