import { router } from 'expo-router';
import { View } from 'react-native';
import { CountBadge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Page } from '@/components/shell/Page';
import { SectionScreen } from '@/components/shell/SectionScreen';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useProject } from '@/store/project';
import { useDestinations } from './destinations';
import { useDestinationLink } from './useDestinationLink';

function Tile({ destination }) {
  const { count, link } = useDestinationLink(destination);
  return (
    <View className="w-1/3 p-1.5">
      <Touch
        {...link}
        onPress={() => router.push(destination.href)}
        className="min-h-[104px] grow items-center justify-center gap-2 rounded-xl border border-line bg-card p-1"
      >
        <Icon name={`${destination.icon}-outline`} size={32} />
        <Text size="small" weight="semibold" numberOfLines={2} className="text-center">
          {destination.label}
        </Text>
        <CountBadge count={count} className="absolute right-3 top-3" />
      </Touch>
    </View>
  );
}

function DestinationRow({ destination }) {
  const { count } = useDestinationLink(destination);
  return (
    <Row
      icon={`${destination.icon}-outline`}
      label={destination.label}
      value={count}
      onPress={() => router.push(destination.href)}
    />
  );
}

export function MoreScreen() {
  const project = useProject();
  const tiles = useDestinations('tile');
  const rows = useDestinations('row');
  return (
    <SectionScreen title={project.name} subtitle={`You are ${project.role === 'admin' ? 'an admin' : 'a member'} here`}>
      <Page>
        <View className="-m-1.5 flex-row flex-wrap">
          {tiles.map((destination) => (
            <Tile key={destination.label} destination={destination} />
          ))}
        </View>
        <RowGroup>
          {rows.map((destination) => (
            <DestinationRow key={destination.label} destination={destination} />
          ))}
        </RowGroup>
      </Page>
    </SectionScreen>
  );
}
