import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useProject } from '@/store/project';
import { useArchiving } from './useArchiving';

export function ArchivedBanner() {
  const project = useProject();
  const { bringBack, busy } = useArchiving();
  if (!project.archived) return null;
  return (
    <View className="min-h-12 flex-row items-center gap-2 border-b border-brandLine bg-brandTint pl-4 md:pl-6">
      <Icon name="archive" size={18} tone="brandText" />
      <Text size="small" weight="semibold" className="flex-1 py-2">
        Archived, and read-only
      </Text>
      {project.role === 'admin' && <Button label="Bring back" look="plain" busy={busy} onPress={bringBack} />}
    </View>
  );
}
