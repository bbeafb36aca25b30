import { mentionOf } from '#rules/comment';
import { datesFrom } from '#rules/time';
import { bookSeries, close } from '../stack/planning.js';
import { runSchedule } from '../stack/scheduledRun.js';
import { book, decide, join, newProject, newSite } from '../stack/sites.js';
import { comment } from '../stack/talk.js';

/** A member of two projects, with long names and a summary. */
async function busyMember() {
  const site = await newSite({ name: 'Riverside Tower and the Eastbank Parking Structure, phase 2' });
  const { admin, member, project, date, gateA } = site;
  const clinic = await newProject(admin, { name: 'Mill Street Clinic' });
  await join(admin, clinic, member);
  const dates = datesFrom(date, 10);
  await bookSeries(member, project, { dates, gate_id: gateA });
  const roof = await book(member, clinic, { title: 'Rooftop air handlers and their curbs, units 3 to 9, north wing' });
  await decide(admin, roof, 'reject', { reason: 'The street is closed that morning.' });
  await close(admin, project, { date, lastDate: dates.at(-1), gate_id: gateA, reason: 'Paving the apron' });
  await comment(admin, roof, `${mentionOf(member.id)} can they come after lunch instead?`);
  await runSchedule();
  return { person: member, path: site.path('inbox') };
}

export default async function notifications({ demo, empty }) {
  const press = (name) => (page) => page.getByRole('button', { name, exact: true }).click();
  const waitFor = (text) => (page) => page.getByText(text).waitFor();
  return [
    { name: 'inbox', person: demo.admin, path: demo.path('inbox'), act: press('Turn on') },
    { name: 'inbox-foreman', person: demo.foreman, path: demo.path('inbox'), act: waitFor('Not now') },
    { name: 'inbox-two-projects', ...(await busyMember()), act: press('Not now') },
    { name: 'inbox-empty', person: empty.admin, path: empty.path('inbox'), act: waitFor('No notices yet') },
    {
      name: 'notifications',
      person: demo.operator,
      path: demo.path('notifications'),
      act: press('Turn on notifications'),
    },
    { name: 'notifications-off', person: empty.admin, path: empty.path('notifications'), act: waitFor('Daily digest') },
  ];
}
