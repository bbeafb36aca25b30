import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import { ROLE_LABELS } from '@/constants/labels';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { listOf } from '@/utils/format';
import { callLink, mailLink, textLink } from '../contactLinks';
import { openLink } from '../handOff';

function ContactButtons({ person: { phone, email } }) {
  const ways = [
    phone && { label: 'Call', icon: 'call', link: callLink(phone) },
    phone && { label: 'Text', icon: 'chatbubble', link: textLink(phone) },
    email && { label: 'Mail', icon: 'mail', link: mailLink(email) },
  ].filter(Boolean);
  return (
    <View className="flex-row flex-wrap gap-2">
      {ways.map(({ link, ...way }) => (
        <Button key={way.label} {...way} look="tint" className="grow" onPress={() => openLink(link)} />
      ))}
    </View>
  );
}

export function PersonSummary({ person, isMe }) {
  const project = useProject();
  const site = useSite();
  const facts = [
    { icon: 'call-outline', label: 'Phone', value: person.phone },
    { icon: 'mail-outline', label: 'E-mail', value: person.email },
    { icon: 'construct-outline', label: 'Operates', value: listOf(person.operator_of.map(site.nameOf).sort()) },
  ].filter((fact) => fact.value);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={person.display_name} size={56} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" aria-level={2} size="heading" weight="bold">
            {person.display_name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-1.5">
            {Boolean(person.company) && (
              <Text tone="textSoft" className="shrink">
                {person.company}
              </Text>
            )}
            {!person.removed_at && <Badge label={ROLE_LABELS[person.role]} />}
            {person.user_id === project.owner_id && <Badge label="Owner" />}
          </View>
        </View>
      </View>
      {!isMe && !person.removed_at && <ContactButtons person={person} />}
      {facts.map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
    </Card>
  );
}
