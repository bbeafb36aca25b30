import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconDisc } from '@/components/Fact';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { ROLE_LABELS } from '@/constants/labels';
import { useUser } from '@/store/UserScope';
import { dotted, zoneCity } from '@/utils/format';
import { useEnterProject } from '@/features/shell/useEnterProject';

const ADMIN_COLOURS = { tone: 'brandText', fill: 'brandTint' };

export function ProjectCard({ project }) {
  const enterProject = useEnterProject();
  const user = useUser();
  return (
    <Touch
      onPress={() => enterProject(project.id)}
      className="flex-row items-center gap-3 rounded-lg border border-line bg-card p-4"
    >
      <IconDisc icon={project.archived ? 'archive-outline' : 'business-outline'} size={48} />
      <View className="flex-1 gap-0.5">
        <Text size="heading" weight="semibold" numberOfLines={2}>
          {project.name}
        </Text>
        <Text size="small" tone="textSoft" numberOfLines={1}>
          {dotted(project.company, `${zoneCity(project.time_zone)} time`)}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <Badge label={ROLE_LABELS[project.role]} {...(project.role === 'admin' && ADMIN_COLOURS)} />
          {project.owner_id === user.id && <Badge label="Owner" />}
          {project.archived && <Badge label="Archived" />}
          {project.plan === 'expired' && <Badge label="Read-only" icon="lock-closed" />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} tone="textHint" />
    </Touch>
  );
}
