import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Refusal } from '#rules/failures';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Skeleton } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { PAGE_COLUMN } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { useProject } from '@/store/project';
import { listOf, zoneCity } from '@/utils/format';
import { MatchedColumns } from './Columns';
import { KINDS } from './kinds';
import { TableHead, TableRow, VerdictCounts } from './PreviewTable';
import { useAddMissing, useConfirmImport, useImportCheck } from './queries';
import { AnsweredQuestion, OpenQuestion } from './Questions';
import { useReading } from './useReading';

const MOST_LISTED = 20;

const someOf = (words) =>
  listOf(words.length > MOST_LISTED ? [...words.slice(0, MOST_LISTED), `${words.length - MOST_LISTED} more`] : words);

/** Offers no more at once than it can name, so that nothing is added unseen. */
function MissingNames({ missing, file }) {
  const adding = useAddMissing(file);
  const offered = missing.slice(0, MOST_LISTED);
  const lists = [...new Set(offered.map(({ list }) => list))];
  const counts = lists.map((kind) => KINDS[kind].counted(offered.filter(({ list }) => list === kind).length));
  return (
    <Banner kind="warning" title="Not on this site yet" text={someOf(missing.map(({ name }) => name))}>
      <FailureBanner error={adding.error} />
      <Button
        look="card"
        icon="add"
        label={`Add ${listOf(counts)}`}
        busy={adding.isPending}
        onPress={() => adding.mutate(offered)}
      />
    </Banner>
  );
}

function Footnotes({ kind, passedOver }) {
  const zone = useProject().time_zone;
  const rows = `${passedOver.length === 1 ? 'Row' : 'Rows'} ${someOf(passedOver)}`;
  return (
    <Text size="small" tone="textSoft" className="px-1 pt-3">
      {kind === 'requests' && `Times are the site's, in ${zoneCity(zone)}. `}
      {passedOver.length > 0 && `${rows}: passed over as totals or headings. `}
      Nothing is saved until you confirm.
    </Text>
  );
}

export function ImportPreview({ kind, file, backTo, picking, onRestart, onSaved }) {
  const { reading, answers, onAnswer, onMatch } = useReading(kind, file);
  const [wanted, setWanted] = useState(null);
  const open = reading.questions.find(({ answer }) => answer === undefined);
  const readable = !open && !reading.refusal;
  const saving = useConfirmImport();
  // After a lost answer the same job is confirmed again. Only after a refusal are the rows checked afresh.
  const enabled = ({ state }) => readable && (!state.data || saving.isIdle || saving.error instanceof Refusal);
  const check = useImportCheck({ kind, file, answers, reading, enabled });

  const lines = check.data?.lines;
  const only = lines?.[wanted]?.length ? wanted : null;
  const shown = useMemo(() => lines?.[only] ?? Object.values(lines ?? {}).flat(), [lines, only]);
  const valid = lines?.ready.length ?? 0;

  const checkAfresh = (error) => error instanceof Refusal && check.refetch();
  const confirm = () => saving.mutate(check.data.job, { onSuccess: onSaved, onError: checkAfresh });

  const header = (
    <View className="gap-3">
      {lines && <VerdictCounts lines={lines} only={only} onChange={setWanted} />}
      {open && <OpenQuestion question={open} {...{ kind, reading, onAnswer, onMatch }} />}
      <FailureBanner error={reading.refusal} />
      <FailureBanner error={check.error}>
        <Button look="card" icon="refresh" label="Retry" busy={check.isFetching} onPress={() => check.refetch()} />
      </FailureBanner>
      {check.data?.missing.length > 0 && <MissingNames missing={check.data.missing} file={file} />}
      <RowGroup>
        <Row icon="document-text-outline" label="File" value={file.name} onPress={picking.pick} />
        {reading.questions
          .filter(({ answer }) => answer !== undefined)
          .map((question) => (
            <AnsweredQuestion key={question.id} question={question} onAnswer={onAnswer} />
          ))}
        {reading.columns && <MatchedColumns {...{ kind, reading, onMatch }} />}
      </RowGroup>
      {lines && <TableHead kind={kind} />}
      {readable && check.isPending && (
        <View className="-m-3">
          <Skeleton rows={3} />
        </View>
      )}
    </View>
  );

  const footer = (
    <>
      <FailureBanner error={picking.error ?? saving.error} />
      {reading.refusal || (lines && valid === 0) ? (
        <Button
          main
          icon="folder-open-outline"
          label="Choose another file"
          busy={picking.busy}
          onPress={picking.pick}
        />
      ) : (
        <Button
          main
          icon="checkmark"
          label={lines ? `Confirm ${KINDS[kind].counted(valid)}` : 'Confirm'}
          disabled={!lines || check.isFetching}
          busy={saving.isPending}
          onPress={confirm}
        />
      )}
    </>
  );

  return (
    <TaskScreen
      title={`Import ${KINDS[kind].title.toLowerCase()}`}
      backTo={backTo}
      footer={footer}
      action={<IconButton label="Start again" icon="close" onPress={onRestart} />}
    >
      <FlatList
        contentContainerClassName={`${PAGE_COLUMN} p-3 md:py-6`}
        keyboardShouldPersistTaps="handled"
        data={shown}
        keyExtractor={({ row }) => String(row)}
        windowSize={5}
        ListHeaderComponent={header}
        ListFooterComponent={lines && <Footnotes kind={kind} passedOver={reading.passedOver} />}
        renderItem={({ item, index }) => <TableRow kind={kind} line={item} last={index === shown.length - 1} />}
      />
    </TaskScreen>
  );
}
