// Files, and the system windows that take or give one. Each refuses what the Swift or the Kotlin refuses.
jest.mock('expo-file-system', () => require('../memoryDisk'));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-sharing', () => {
  const { File } = require('../memoryDisk');
  // What iOS does after a mail is begun and then cancelled: it never answers.
  const neverAnswers = () => new Promise(() => {});
  return { shareAsync: jest.fn((uri) => new File(uri).bytes().then(neverAnswers)) };
});

jest.mock('expo-print', () => {
  const { cachedFile } = require('../memoryDisk');
  return {
    printAsync: jest.fn(async () => {}),
    printToFileAsync: jest.fn(async ({ html }) => ({ uri: cachedFile('Print', 'pdf', html), numberOfPages: 1 })),
  };
});
