import { chooseFile } from '../testing/sheets.js';

const LOG = `Delivery log, week 23

DATE,START TIME,END TIME,TYPE,MATERIAL,SUB,GATE,EQUIPMENT,WEIGHT (LBS),PO
2031-06-02,7am,8am,Delivery,"Drywall, level 4",Northside Drywall,Gate A,,,1041
2031-06-02,7:30,9:00,Crane pick,Chiller,Apex Mechanical,Gate A,Crane 1,"4,500",1042
,10:00,10:30,Delivery,Door frames,Summit Doors,Gate A,,,1043
2031-06-04,22:00,04:00,Pour,Level 9 deck,Keystone Concrete,Gate B,,,1044
2031-06-05,1300,1345,Delivery,Rebar bundles,Ironline Rebar,Gate D,,,1045
Total,,,,,,,,"4,500",`;

export default function transfer({ demo, empty }) {
  const importing = (name, text, awaited, site = demo, kind = 'requests') => ({
    name,
    person: site.admin,
    path: site.path(`import?kind=${kind}`),
    async act(page) {
      await chooseFile(page, 'Week 23.csv', typeof text === 'function' ? text() : text);
      for (const step of awaited.slice(0, -1)) await page.getByRole('button', { name: step }).click();
      await page.getByText(awaited.at(-1)).waitFor();
    },
  });
  const exporting = (name, act) => ({ name, person: demo.admin, path: demo.path('export'), act });
  async function startExport(page) {
    await page.getByRole('radio', { name: 'Zip with photos' }).click();
    await page.getByRole('button', { name: 'Export', exact: true }).last().click();
  }

  return [
    { name: 'import', person: demo.admin, path: demo.path('import') },
    importing('import-preview', LOG, ['Confirm 3 bookings']),
    importing('import-columns', LOG, [/^Columns/, 'Match the columns']),
    importing('import-question', 'Type,Title,Date,Time\nDelivery,Studs,3/4/2031,7-8am', ['Which day is']),
    importing('import-refused', '', ['This file is empty'], empty),
    importing(
      'import-done',
      () => `Email\njo.${Date.now()}@gateboard.test\nJo`,
      [/^Confirm 1/, 'invitation added'],
      demo,
      'members',
    ),
    exporting('export'),
    exporting('export-progress', async (page) => {
      await page.route(
        '**/export-page',
        (route) => route.request().postData()?.includes('history') || route.continue(),
      );
      await startExport(page);
      await page.getByText('Reading requests').waitFor();
    }),
    exporting('export-done', (page) => startExport(page).then(() => page.getByText('Your export is ready').waitFor())),
  ];
}
