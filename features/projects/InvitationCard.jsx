import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Fact';
import { toast } from '@/components/Prompts';
import { Text } from '@/components/Text';
import { sentenceFor } from '@/constants/refusals';
import { useEnterProject } from '@/features/shell/useEnterProject';
import { useAnswerInvitation } from './queries';

export function InvitationCard({ invitation }) {
  const enterProject = useEnterProject();
  const answering = useAnswerInvitation(invitation);
  const answer = (accept) =>
    answering.mutateAsync(accept).then(
      (projectId) => accept && enterProject(projectId),
      (error) => toast(sentenceFor(error)),
    );
  const button = (accept) => ({
    busy: answering.isPending && answering.variables === accept,
    disabled: answering.isPending,
    onPress: () => answer(accept),
    className: 'flex-1',
  });

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc icon="mail-open-outline" size={48} />
        <View className="flex-1">
          <Text size="heading" weight="semibold" numberOfLines={2}>
            {invitation.project_name}
          </Text>
          <Text size="small" tone="textSoft">
            {invitation.invited_by_name} invited you as {invitation.role === 'admin' ? 'an admin' : 'a member'}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button label="Decline" look="soft" {...button(false)} />
        <Button label="Accept" {...button(true)} />
      </View>
    </Card>
  );
}
