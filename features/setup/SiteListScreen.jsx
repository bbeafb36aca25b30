import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { PAGE_COLUMN } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { EQUIPMENT_KIND_LABELS } from '@/constants/labels';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useProject } from '@/store/project';
import { dotted } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { ListItemDialog } from './ListItemDialog';
import { LIST_WORDS } from './listWords';
import { useSite } from './site';

export const SiteListScreen = adminsOnly(function SiteList() {
  const { list } = useLocalSearchParams();
  const project = useProject();
  const site = useSite();
  const [editing, setEditing] = useState(null);
  if (!Object.keys(LIST_WORDS).includes(list)) return <NotFoundScreen />;
  const words = LIST_WORDS[list];

  return (
    <TaskScreen
      title={words.title}
      backTo={projectPath(project.id, 'site-setup')}
      footer={<Button main icon="add" label={`Add ${words.one}`} onPress={() => setEditing({})} />}
    >
      <FlatList
        className="bg-card"
        contentContainerClassName={PAGE_COLUMN}
        data={[...site[list].filter((item) => item.active), ...site[list].filter((item) => !item.active)]}
        ListEmptyComponent={
          <EmptyState icon={words.icon} title={`No ${words.title.toLowerCase()} yet`} text={words.about} />
        }
        renderItem={({ item }) => (
          <Row
            icon={item.active ? words.icon : 'archive-outline'}
            tone={item.active ? undefined : 'textHint'}
            label={item.name}
            placeholder={dotted(EQUIPMENT_KIND_LABELS[item.kind], item.code, !item.active && 'Retired')}
            onPress={() => setEditing({ item })}
          />
        )}
      />
      {editing && <ListItemDialog list={list} item={editing.item} onClose={() => setEditing(null)} />}
    </TaskScreen>
  );
});
