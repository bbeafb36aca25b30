import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { HandOverDialog } from './HandOverDialog';

const DIALOGS = { handOver: HandOverDialog, delete: DeleteProjectDialog };

/** A project that must go before its owner can. Its dialog steps aside for the export or the team, and then returns. */
export function OwnedProject({ project }) {
  const [step, setStep] = useState(null);
  const OpenDialog = useIsFocused() && DIALOGS[step];
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Text size="heading" weight="semibold" numberOfLines={2} className="flex-1">
          {project.name}
        </Text>
        {project.archived && <Badge label="Archived" />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Hand over"
          aria-label={`Hand over ${project.name}`}
          onPress={() => setStep('handOver')}
          className="grow"
        />
        <Button
          label="Delete"
          aria-label={`Delete ${project.name}`}
          look="danger"
          onPress={() => setStep('delete')}
          className="grow"
        />
      </View>
      {OpenDialog && <OpenDialog project={project} onClose={() => setStep(null)} />}
    </Card>
  );
}
