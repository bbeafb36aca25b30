import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TaskScreen } from '@/components/shell/TaskScreen';

export function NotFoundScreen({ title = 'There is nothing here', text = 'The link may be old, or cut short.' }) {
  return (
    <TaskScreen title="Not found" backTo="/projects">
      <EmptyState icon="trail-sign-outline" title={title} text={text}>
        <Button label="Your projects" onPress={() => router.replace('/projects')} />
      </EmptyState>
    </TaskScreen>
  );
}
