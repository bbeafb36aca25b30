import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import { countOf, listOf } from '@/utils/format';
import { HAND_OVER } from '@/utils/exportFiles';

const MISSING_LISTED = 10;

const formatSize = (bytes) =>
  bytes < 1e6
    ? `${Math.ceil(bytes / 1e3)} kB`
    : `${(bytes / 1e6).toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`;

export function ExportProgress({ project, progress: { step, percent } }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card title={`Exporting ${project.name}`}>
      <View className="flex-row justify-between gap-3">
        <Text tone="textSoft" className="shrink">
          {step}…
        </Text>
        <Text weight="semibold">{percent}%</Text>
      </View>
      <View
        role="progressbar"
        aria-label="Export"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-3 overflow-hidden rounded-full bg-fill"
      >
        <View className="h-3 rounded-full bg-brand" style={{ width: `${percent}%` }} />
      </View>
      <Text size="small" tone="textSoft">
        Keep this screen open until it is done.
      </Text>
    </Card>
  );
}

function MissingPhotos({ photos }) {
  const lines = photos
    .slice(0, MISSING_LISTED)
    .map(({ request, problem }) => `#${request.number} ${request.title}: ${problem.toLowerCase()}.`);
  return (
    <Banner
      kind="warning"
      title={`${countOf(photos.length, 'photo is', 'photos are')} not in this export`}
      text={[...lines, 'Each is marked in photos.csv. Export again to try once more.'].join('\n')}
    />
  );
}

export function ExportResult({ result: { files, counts, missingPhotos }, onHandOver }) {
  const held = [
    countOf(counts.requests, 'booking'),
    countOf(counts.comments, 'comment'),
    countOf(counts.people, 'person', 'people'),
  ];
  return (
    <>
      <Banner kind="success" title="Your export is ready" text={`It covers ${listOf(held)}.`} />
      {missingPhotos.length > 0 && <MissingPhotos photos={missingPhotos} />}
      <Card title={files.length > 1 ? `Keep all ${files.length} files` : undefined}>
        {files.map((file) => (
          <View key={file.name} className="flex-row items-center gap-3">
            <Fact icon="document-outline" label={formatSize(file.size)} value={file.name} className="flex-1" />
            <IconButton
              look="tint"
              icon={HAND_OVER.icon}
              label={`${HAND_OVER.verb} ${file.name}`}
              onPress={() => onHandOver(file)}
            />
          </View>
        ))}
      </Card>
    </>
  );
}
