import { View } from 'react-native';
import { isReadOnly } from '#rules/project';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { ask, toast } from '@/components/Prompts';
import { Row } from '@/components/Row';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { useProject } from '@/store/project';
import { appLink } from '@/utils/appLink';
import { projectPath } from '@/utils/navigation';
import { printPaper } from '@/utils/printing';
import { copy, share } from '../handOff';
import { AskingButton } from './AskingButton';
import { formatJoinCode, joinPath } from './joinCode';
import { posterOf } from './poster';
import { QrCode } from './QrCode';
import { useJoinCode, useSetJoinCode } from './queries';

const STOPS_WORKING = 'Its links and printed posters stop working. Those who have joined or asked are not affected.';
const RENEW = { title: 'Replace this code?', text: STOPS_WORKING, confirm: 'Renew', danger: true };
const SWITCH_OFF = { title: 'Switch off this code?', text: STOPS_WORKING, confirm: 'Switch off', danger: true };

function LiveCode({ code, link, onSet }) {
  const project = useProject();
  const message = `Join ${project.name} on Gateboard: ${link}\nOr type the code ${formatJoinCode(code)} under Projects.`;
  const setAfter = (question, on) => async () => (await ask(question)) && onSet(on);
  return (
    <Page>
      {isReadOnly(project) && <Banner kind="warning" text="This code does not work while the project is read-only." />}
      <AskingButton />
      <Card className="items-center">
        <QrCode text={link} label="QR code of the join link" size={232} />
        <Text size="title" weight="bold" selectable className="text-center" style={{ letterSpacing: 2 }}>
          {formatJoinCode(code)}
        </Text>
        <Text size="small" tone="textSoft" className="max-w-sm text-center">
          Whoever scans or types this asks to join. They see only the project&apos;s name until an admin lets them in.
        </Text>
        <View className="w-full max-w-sm flex-row flex-wrap gap-2">
          <Button label="Share" icon="share-outline" look="soft" className="grow" onPress={() => share(message)} />
          <Button label="Copy link" icon="link-outline" look="soft" className="grow" onPress={() => copy(link)} />
        </View>
      </Card>
      <RowGroup>
        <Row icon="refresh-outline" label="Renew the code" onPress={setAfter(RENEW, true)} />
        <Row icon="power-outline" label="Switch off the code" tone="danger" onPress={setAfter(SWITCH_OFF, false)} />
      </RowGroup>
    </Page>
  );
}

export const JoinCodeScreen = adminsOnly(function JoinCode() {
  const project = useProject();
  const held = useJoinCode();
  const setting = useSetJoinCode();
  const code = held.data;
  const link = code && appLink(joinPath(code));

  const print = () => printPaper(posterOf(project, code, link)).catch(() => toast('The poster could not be printed.'));
  const mainAction = code
    ? { label: 'Print the poster', icon: 'print-outline', onPress: print }
    : { label: 'Make a join code', icon: 'qr-code-outline', onPress: () => setting.mutate(true) };

  return (
    <TaskScreen
      title="Join code"
      backTo={projectPath(project.id, 'team')}
      footer={
        code !== undefined && (
          <>
            <FailureBanner error={setting.error} />
            <Button main busy={setting.isPending} {...mainAction} />
          </>
        )
      }
    >
      <Loaded query={held}>
        {() =>
          code ? (
            <LiveCode code={code} link={link} onSet={setting.mutate} />
          ) : (
            <EmptyState
              icon="qr-code-outline"
              title="Let a whole crew join at once"
              text="A join code comes as a link, a QR code and a poster for the site induction. People use it to ask, and an admin lets them in."
            />
          )
        }
      </Loaded>
    </TaskScreen>
  );
});
