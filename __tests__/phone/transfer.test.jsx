import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { newSite } from '@/dev/stack/sites';
import { addPhoto } from '@/dev/stack/talk';
import { cachedFile } from '@/dev/testing/memoryDisk';
import { openApp, screen, sharedBy, tap } from '@/dev/testing/phone';
import { openWorkbook, openZip, workbookOf } from '@/dev/testing/sheets';
import { forgetDownloads } from '@/store/forgetDownloads';

jest.mock('expo-keep-awake', () => ({ useKeepAwake() {} }));

function willPick(name, content, size = content.length) {
  const uri = cachedFile('DocumentPicker', 'xlsx', content);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name, size }] });
  return new File(uri);
}

test('an admin shares the template, picks a workbook, answers its question and confirms', async () => {
  const site = await newSite();
  await openApp(site.admin, site.path('import'));
  const [headings] = openWorkbook((await sharedBy('Download the template')).bytes).rowsOf('Fill in', { header: 1 });

  const picked = workbookOf({ Log: [headings, ['Delivery', 'Façade', '2/6/2031', '7am', '8am', 'Gate A']] });
  const copy = willPick('log.xlsx', picked);
  await tap('Choose a file');
  await tap(/^Day first/, 'radio');
  await tap('Confirm 1 booking');
  await screen.findByText('1 booking added');
  expect(await site.admin.run((db) => db.from('requests').select())).toMatchObject([
    { title: 'Façade', starts_at: '2031-06-02T11:00:00+00:00', gate_id: site.gateA },
  ]);
  expect(copy.exists).toBe(false);
});

test('a file that is too large is refused and not kept, even when the picker does not know its size', async () => {
  const site = await newSite();
  await openApp(site.admin, site.path('import'));
  const copy = willPick('site-walk.mp4', Buffer.alloc(11 * 1024 * 1024), null);
  await tap('Choose a file');
  await screen.findByText(/over the limit of 10 MB/);
  expect(copy.exists).toBe(false);
});

test('sharing can be tried again after a sheet that never answers or never opens, and signing out clears the file', async () => {
  const site = await newSite();
  await openApp(site.admin, site.path('import'));
  await sharedBy('Download the template');
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  await sharedBy('Download the template');
  await screen.findByText(/could not be handed to another app/);

  const shared = new File(shareAsync.mock.lastCall[0]);
  await forgetDownloads();
  expect(shared.exists).toBe(false);
});

test('an admin exports a spreadsheet and a zip to the share sheet', async () => {
  const site = await newSite();
  await addPhoto(site.member, await site.book({ title: 'Façade' }), { file: Buffer.from('picture') });
  await openApp(site.admin, site.path('export'));
  expect(openWorkbook((await sharedBy('Export')).bytes).rowsOf('Requests')).toMatchObject([{ Title: 'Façade' }]);

  await tap('Make another');
  await tap('Zip with photos', 'radio');
  const { zip } = await openZip((await sharedBy('Export')).bytes);
  expect(await zip.file('photos/0001 Façade/1-01.jpg').async('string')).toBe('picture');
});
