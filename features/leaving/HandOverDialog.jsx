import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { ChosenMark } from '@/components/form/ChosenMark';
import { Loaded, Skeleton } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { projectPath } from '@/utils/navigation';
import { useHandOver, useOtherAdmins } from './queries';

function Admin({ admin, chosen, onPress }) {
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={`${admin.display_name}, ${admin.email}`}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      <Avatar name={admin.display_name} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {admin.display_name}
        </Text>
        <Text size="small" tone="textSoft" numberOfLines={1}>
          {admin.email}
        </Text>
      </View>
      <ChosenMark chosen={chosen} />
    </Touch>
  );
}

export function HandOverDialog({ project, onClose }) {
  const admins = useOtherAdmins(project);
  const handing = useHandOver(project);
  const [receiver, setReceiver] = useState(null);

  function choose(admin) {
    handing.reset();
    setReceiver(admin);
  }

  const footer = admins.data?.length > 0 && (
    <>
      <FailureBanner error={handing.error} />
      <Button
        main
        label="Hand over"
        disabled={!receiver}
        busy={handing.isPending}
        onPress={() => handing.mutate(receiver)}
      />
    </>
  );
  const nobody = (
    <EmptyState
      icon="people-outline"
      title="You are its only admin"
      text="Make someone else an admin, then come back here."
    >
      <Button label="Open the team" onPress={() => router.push(projectPath(project.id, 'team'))} />
    </EmptyState>
  );
  return (
    <Dialog title={`Hand over ${project.name}`} onClose={onClose} footer={footer}>
      <Loaded query={admins} skeleton={<Skeleton rows={2} />}>
        {(others) =>
          others.length === 0 ? (
            nobody
          ) : (
            <>
              <Text tone="textSoft">
                The project moves to their plan with its whole record. Only they can hand it back.
              </Text>
              <View role="radiogroup" aria-label="New owner">
                {others.map((admin) => (
                  <Admin
                    key={admin.user_id}
                    admin={admin}
                    chosen={admin.user_id === receiver?.user_id}
                    onPress={() => choose(admin)}
                  />
                ))}
              </View>
            </>
          )
        }
      </Loaded>
    </Dialog>
  );
}
