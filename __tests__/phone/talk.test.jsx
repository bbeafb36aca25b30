import { act, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { mentionOf } from '#rules/comment';
import { newSite } from '@/dev/stack/sites';
import { comment } from '@/dev/stack/talk';
import { openApp, screen, tap, type } from '@/dev/testing/phone';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'library/1.heic', fileName: '1.heic' }] }),
}));

const mockAskForCamera = jest.fn();
jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [null, mockAskForCamera],
  CameraView: class extends require('react').Component {
    takePictureAsync = async () => ({ uri: 'cache/shot.jpg' });
    render = () => null;
  },
}));

jest.mock('expo-file-system', () => {
  const disk = new Map();
  class StoredFile {
    static disk = disk;
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return disk.has(this.uri);
    }
    create = () => disk.set(this.uri, new Uint8Array());
    write = (bytes) => disk.set(this.uri, bytes);
    delete = () => disk.delete(this.uri);
    arrayBuffer = async () => disk.get(this.uri).buffer;
    rename = (name) => disk.set(this.uri.replace(/[^/]+$/, name), disk.get(this.uri)).delete(this.uri);
  }
  return { File: StoredFile, Paths: { document: 'document', cache: 'cache' } };
});

jest.mock('expo-image-manipulator', () => {
  function manipulate() {
    let size = { width: 4032, height: 3024 };
    const reshape = ({ width, height }) => (size = { width, height });
    async function saveAsync() {
      require('expo-file-system').File.disk.set('cache/drawn.jpg', new Uint8Array(321));
      return { ...size, uri: 'cache/drawn.jpg' };
    }
    const release = () => {};
    return { crop: reshape, resize: reshape, release, renderAsync: async () => ({ ...size, saveAsync, release }) };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

async function openRequest(prepare) {
  const site = await newSite();
  const request = await site.book();
  await prepare?.(site, request);
  await openApp(site.member, site.path(`requests/${request.id}`));
  const rowsIn = (table) => site.admin.run((db) => db.from(table).select().order('at'));
  return { site, until: (table, rows) => waitFor(async () => expect(await rowsIn(table)).toMatchObject(rows)) };
}

test('a member acknowledges a comment, answers it with a mention, and edits the answer', async () => {
  const { site, until } = await openRequest(({ admin }, request) => comment(admin, request, 'Call 212-555-0100'));
  await tap('Got it', 'checkbox');
  await tap('Reply');
  await type('Comment', '@Da');
  await tap(/^Mention Dana Ortiz/);
  await tap('Send comment');

  await tap('Edit comment');
  await type('Your comment', '@Dana Ortiz done');
  await tap('Save');
  await until('comments', [{}, { body: `${mentionOf(site.admin.id)} done`, reply_to: expect.any(String) }]);
  await until('acknowledgements', [{ user_id: site.member.id }]);
});

test('photos from the library and the camera are cropped, sent, viewed and deleted', async () => {
  const { until } = await openRequest();
  await tap('Add photos');
  mockAskForCamera.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  await tap('Camera');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  await tap('Try again');
  await screen.findByText('Take photo');
  act(() => screen.UNSAFE_getByProps({ facing: 'back' }).props.onCameraReady());
  await tap('Take photo');
  await screen.findByText(/1 photo ready/);
  await tap('Done');
  await tap('Library');
  await tap('Crop photo 2');
  await tap('Square');
  await tap('Use this crop');
  await type('Caption for photo 2', 'Ticket');
  await tap('Add 2 photos');
  await until('photos', [
    { width: 2000, height: 1500, bytes: 321 },
    { width: 2000, height: 2000, caption: 'Ticket' },
  ]);
  await waitFor(() => expect([...File.disk.keys()].filter((path) => path.startsWith('document'))).toEqual([]));

  await tap('Photo: Ticket');
  await tap('Previous photo');
  await tap('Delete photo');
  await tap('Delete');
  await until('photos', [{ caption: 'Ticket' }]);
});
