import { router } from 'expo-router';
import { useState } from 'react';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { projectPath } from '@/utils/navigation';
import { useDeleteProject } from './queries';

// Not the project's name, which may hold characters that a phone's keyboard lacks.
const CONFIRMATION = 'DELETE';

export function DeleteProjectDialog({ project, onClose }) {
  const deleting = useDeleteProject(project);
  const [typed, setTyped] = useState('');
  const footer = (
    <>
      <FailureBanner error={deleting.error} />
      <Button
        main
        look="danger"
        label="Delete project"
        disabled={typed.trim().toUpperCase() !== CONFIRMATION}
        busy={deleting.isPending}
        onPress={() => deleting.mutate()}
      />
    </>
  );
  return (
    <Dialog title={`Delete ${project.name}?`} onClose={onClose} footer={footer}>
      <Text tone="textSoft">
        Its bookings, history, comments and photos go for everyone on it, and cannot be brought back. An export keeps a
        copy of them all.
      </Text>
      <Button
        label="Export it first"
        icon="download-outline"
        onPress={() => router.push(projectPath(project.id, 'export'))}
      />
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        onChange={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
