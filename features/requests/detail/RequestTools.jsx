import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { isReadOnly } from '#rules/project';
import { Icon } from '@/components/Icon';
import { toast } from '@/components/Prompts';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { SeriesLink } from '@/features/series/SeriesLink';
import { useSite } from '@/features/setup/site';
import { useMember } from '@/features/team/people';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { shareText } from '@/utils/shareText';
import { MoveDialog } from '../move/MoveDialog';
import { useAllowedActions } from '../useAllowedActions';
import { driverText } from './driverText';

function Tool({ icon, label, onPress }) {
  return (
    <Touch aria-label={label} onPress={onPress} className="min-h-14 flex-auto items-center gap-1 rounded-md px-1 py-2">
      <Icon name={icon} tone="brandText" />
      <Text size="small" weight="semibold" tone="brandText" className="text-center">
        {label}
      </Text>
    </Touch>
  );
}

/** Move, Book again, Share with the driver, and the request's series. */
export function RequestTools({ request }) {
  const project = useProject();
  const site = useSite();
  const escort = useMember(request.escort_id);
  const mayMove = useAllowedActions()(request).includes('edit');
  const mayBook = !isReadOnly(project);
  const isComing = request.status === 'pending' || request.status === 'approved';
  const [moving, setMoving] = useState(false);

  const bookAgain = () => router.push(projectPath(project.id, `requests/new?copy=${request.id}`));
  const share = () =>
    shareText(driverText(request, { project, site, escort })).then(
      ({ copied }) => copied && toast('Copied. Paste it into a message to the driver.'),
      () => toast('That could not be shared. Try again.'),
    );

  return (
    <>
      {request.series_id && <SeriesLink request={request} />}
      {(mayBook || isComing) && (
        <View className="-mb-2 flex-row border-t border-line pt-1">
          {mayMove && <Tool icon="move-outline" label="Move" onPress={() => setMoving(true)} />}
          {mayBook && <Tool icon="copy-outline" label="Book again" onPress={bookAgain} />}
          {isComing && <Tool icon="share-outline" label="Share with driver" onPress={share} />}
        </View>
      )}
      {moving && <MoveDialog request={request} onClose={() => setMoving(false)} />}
    </>
  );
}
