import { act, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { mentionOf } from '#rules/comment';
import { newSite } from '@/dev/stack/sites';
import { comment } from '@/dev/stack/talk';
import { openApp, screen, tap, type } from '@/dev/testing/phone';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///cache/1.heic', fileName: '1.heic' }] })),
}));

const mockAskForCamera = jest.fn();
jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [null, mockAskForCamera],
  CameraView: class extends require('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/shot.jpg' });
    render = () => null;
  },
}));

jest.mock('expo-image-manipulator', () => {
  function manipulate() {
    let size = { width: 4032, height: 3024 };
    const reshape = ({ width, height }) => (size = { width, height });
    async function saveAsync() {
      const { cachedFile } = require('@/dev/testing/memoryDisk');
      return { ...size, uri: cachedFile('ImageManipulator', 'jpg', new Uint8Array(321)) };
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
  await waitFor(() => expect(new Directory(Paths.document, 'unsent-photos').list()).toEqual([]));

  await tap('Photo: Ticket');
  await tap('Previous photo');
  await tap('Delete photo');
  await tap('Delete');
  await until('photos', [{ caption: 'Ticket' }]);
});

test('a photo that the picker cannot open is not blamed on a permission, and a refusal is', async () => {
  const failure = (code) => Object.assign(new Error(code), { code });
  await openRequest();
  await tap('Add photos');
  launchImageLibraryAsync.mockRejectedValueOnce(failure('ERR_FAILED_TO_READ_IMAGE'));
  await tap('Library');
  await screen.findByText(/^Those photos could not be opened/);
  expect(screen.queryByText('Open Settings')).toBeNull();

  launchImageLibraryAsync.mockRejectedValueOnce(failure('ERR_MISSING_PHOTO_LIBRARY_PERMISSION'));
  await tap('Library');
  await screen.findByText('Open Settings');
  expect(screen.queryByText(/^Those photos could not be opened/)).toBeNull();
});
