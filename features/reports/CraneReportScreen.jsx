import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { toast } from '@/components/Prompts';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { printPaper, sharePaperAsPdf } from '@/utils/printing';
import { CraneCard } from './CraneCard';
import { cranePaperOf } from './cranePaper';
import { cranesOf, cutShortNote } from './cranes';
import { usePeriod, useReport } from './queries';
import { ReportFrame } from './ReportFrame';

const NOTHING = {
  icon: 'stopwatch-outline',
  title: 'No crane picks in this period',
  text: "Approved and completed picks show here, with each company's minutes on each crane.",
};

function Cranes({ report, openBar }) {
  const project = useProject();
  const site = useSite();
  const { range } = usePeriod();
  const cranes = useMemo(() => cranesOf(report, site, project.time_zone), [report, site, project.time_zone]);
  const note = cutShortNote(report);
  const paper = useMutation({
    mutationFn: (send) => send(cranePaperOf(project, range, cranes, note)),
    onError: () => toast('The report could not be printed or shared. Try again.'),
  });
  const sendBy = (send) => ({
    busy: paper.isPending && paper.variables === send,
    onPress: () => paper.mutate(send),
    className: 'grow md:grow-0',
  });

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Button label="Print" icon="print-outline" {...sendBy(printPaper)} />
        <Button label="Share PDF" icon="share-outline" look="tint" {...sendBy(sharePaperAsPdf)} />
      </View>
      {Boolean(note) && <Banner text={note} />}
      {cranes.map((crane) => (
        <CraneCard key={crane.key} crane={crane} openBar={openBar} />
      ))}
    </>
  );
}

export function CraneReportScreen({ title }) {
  const report = useReport('cranes');
  return (
    <ReportFrame title={title} query={report} empty={report.data?.count === 0 && NOTHING}>
      {(data, openBar) => <Cranes report={data} openBar={openBar} />}
    </ReportFrame>
  );
}
