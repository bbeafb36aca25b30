import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/account/queries';
import { useProject } from '@/store/project';
import { appLink } from '@/utils/appLink';
import { draftLink } from '../contactLinks';
import { copy, openLink, share } from '../handOff';

/** The words of an invitation to these addresses. Gateboard mails nobody: the admin sends them. */
export function useInvitationText(emails) {
  const project = useProject();
  const sender = useProfile().data.display_name;
  const address = emails.length === 1 ? emails[0] : 'the work e-mail address that was invited';
  return {
    subject: `Join ${project.name} on Gateboard`,
    body: `${sender} has invited you to ${project.name} on Gateboard, where the site books its deliveries, crane picks and pours.\n\nSign in with ${address}, then tap Accept:\n${appLink('projects')}`,
  };
}

/** An invitation's text, and the ways to send it. */
export function SendInvitation({ emails }) {
  const text = useInvitationText(emails);
  const draft = draftLink(emails, text);
  return (
    <View className="gap-2">
      <Text size="small" selectable className="mb-1 rounded-md border border-line bg-field p-3">
        {text.body}
      </Text>
      {draft ? (
        <Button label="Send from your mail" icon="mail-outline" look="tint" onPress={() => openLink(draft)} />
      ) : (
        <Button
          label="Copy the addresses for Bcc"
          icon="copy-outline"
          look="tint"
          onPress={() => copy(emails.join('; '))}
        />
      )}
      <Button label="Share the text" icon="share-outline" look="soft" onPress={() => share(text.body)} />
    </View>
  );
}
