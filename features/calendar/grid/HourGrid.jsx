import { toSite } from '#rules/time';
import { useProject } from '@/store/project';
import { ColumnNames } from './ColumnNames';
import { Grid } from './Grid';
import { contentOf, windowOf } from './frames';
import { BY_HOUR } from './gridLayout';
import { Hours, NowLine } from './Hours';
import { hourOpening } from './hourOpening';

/** The hours of a day, with `columns` from placeColumns scrolling sideways under their names. */
export function HourGrid({ columns, size, focus, ...blocks }) {
  const project = useProject();
  const overflows = contentOf(columns).width > windowOf(size).width + 1;
  return (
    <Grid
      {...blocks}
      {...{ columns, size, focus }}
      openAt={(window, from) => hourOpening(focus, columns, project, window, from)}
      label="Hours"
      geometry={BY_HOUR}
      above={(scroll) => <ColumnNames columns={columns} scroll={scroll} overflows={overflows} />}
      under={(firstView) => <Hours firstView={firstView} />}
      over={(now) => <NowLine columns={columns} now={toSite(now, project.time_zone)} />}
    />
  );
}
