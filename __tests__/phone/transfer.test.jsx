import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { newSite } from '@/dev/stack/sites';
import { addPhoto } from '@/dev/stack/talk';
import { openApp, screen, tap } from '@/dev/testing/phone';
import { openWorkbook, openZip, workbookOf } from '@/dev/testing/sheets';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake() {} }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create = () => mockDisk.set(this.uri, Buffer.alloc(0));
    write = (bytes) => mockDisk.set(this.uri, Buffer.concat([mockDisk.get(this.uri), bytes]));
    bytes = async () => new Uint8Array(mockDisk.get(this.uri));
    open = () => ({ writeBytes: this.write, close() {} });
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache', document: 'file:///documents' } };
});

async function sharedBy(button) {
  shareAsync.mockClear();
  await tap(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return mockDisk.get(shareAsync.mock.lastCall[0]);
}

test('an admin shares the template, picks a workbook, answers its question and confirms', async () => {
  const site = await newSite();
  await openApp(site.admin, site.path('import'));
  const [headings] = openWorkbook(await sharedBy('Download the template')).rowsOf('Fill in', { header: 1 });

  const picked = workbookOf({ Log: [headings, ['Delivery', 'Façade', '2/6/2031', '7am', '8am', 'Gate A']] });
  mockDisk.set('file:///cache/log.xlsx', picked);
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/log.xlsx', name: 'log.xlsx', size: picked.length }],
  });
  await tap('Choose a file');
  await tap(/^Day first/, 'radio');
  await tap('Confirm 1 booking');
  await screen.findByText('1 booking added');
  expect(await site.admin.run((db) => db.from('requests').select())).toMatchObject([
    { title: 'Façade', starts_at: '2031-06-02T11:00:00+00:00', gate_id: site.gateA },
  ]);
});

test('an admin exports a spreadsheet and a zip to the share sheet', async () => {
  const site = await newSite();
  await addPhoto(site.member, await site.book({ title: 'Façade' }), { file: Buffer.from('picture') });
  await openApp(site.admin, site.path('export'));
  expect(openWorkbook(await sharedBy('Export')).rowsOf('Requests')).toMatchObject([{ Title: 'Façade' }]);

  await tap('Make another');
  await tap('Zip with photos', 'radio');
  const { zip } = await openZip(await sharedBy('Export'));
  expect(await zip.file('photos/0001 Façade/1-01.jpg').async('string')).toBe('picture');
});
