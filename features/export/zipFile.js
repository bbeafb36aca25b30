import { loadJsZip } from '@/utils/fileLibraries';
import { joinBytes } from './joinBytes';
import { writeFile } from './writeFile';

const WORK_MS = 30;
const WRITE_BYTES = 1024 * 1024;

/** Gives a function that resolves to the stream's next pieces: as many as make one write, or as come in one turn. */
function readerOf(stream) {
  let batch = { pieces: [], size: 0, percent: 0 };
  let waiting;
  let failure;
  let ended = false;

  stream.on('data', (piece, { percent }) => {
    batch.pieces.push(piece);
    Object.assign(batch, { size: batch.size + piece.length, percent });
    if (batch.size < WRITE_BYTES && Date.now() < waiting.until) return;
    stream.pause();
    waiting.wake();
  });
  stream.on('error', (error) => waiting.wake((failure = error)));
  stream.on('end', () => waiting.wake((ended = true)));

  return async function read() {
    if (!ended && !failure) {
      await new Promise((wake) => {
        waiting = { wake, until: Date.now() + WORK_MS };
        stream.resume();
      });
    }
    if (failure) throw failure;
    const taken = { ...batch, ended };
    batch = { ...batch, pieces: [], size: 0 };
    return taken;
  };
}

/**
 * Streams `entries` into a zip on the device. Each is `{ path, bytes, packed? }`; one that is `packed` already,
 * as a photo is, goes in as it is.
 */
export async function writeZip({ name, mimeType, entries }, { checkCancelled, onProgress }) {
  const JSZip = await loadJsZip();
  const zip = new JSZip();
  for (const { path, bytes, packed } of entries) {
    zip.file(path, bytes, { compression: packed ? 'STORE' : 'DEFLATE', createFolders: false });
  }
  const read = readerOf(zip.generateInternalStream({ type: 'uint8array', compressionOptions: { level: 1 } }));

  return writeFile({ name, mimeType, checkCancelled }, async (write) => {
    for (let batch; !batch?.ended;) {
      batch = await read();
      onProgress(batch.percent / 100);
      await write(joinBytes(batch.pieces));
    }
  });
}
