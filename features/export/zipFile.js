import { Refusal } from '#rules/failures';
import { loadJsZip } from '@/utils/fileLibraries';
import { createFile } from '@/utils/exportFiles';
import { nextTurn } from './nextTurn';

const WORK_MS = 30;
const WRITE_BYTES = 1024 * 1024;

export function joinBytes(pieces) {
  const joined = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0));
  let at = 0;
  for (const piece of pieces) {
    joined.set(piece, at);
    at += piece.length;
  }
  return joined;
}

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

const notStored = (error) => Promise.reject(new Refusal(507, 'not_stored', {}, error));

/**
 * Streams `entries` into a zip on the device. Each is `{ path, bytes, packed? }`; one that is `packed` already,
 * as a photo is, goes in as it is.
 * @returns {Promise<{ name: string, size: number, handOver: () => Promise<void> }>}
 */
export async function writeZip({ name, mimeType, entries }, { checkCancelled, onProgress }) {
  const JSZip = await loadJsZip();
  const zip = new JSZip();
  for (const { path, bytes, packed } of entries) {
    zip.file(path, bytes, { compression: packed ? 'STORE' : 'DEFLATE', createFolders: false });
  }
  const read = readerOf(zip.generateInternalStream({ type: 'uint8array', compressionOptions: { level: 1 } }));

  const file = await createFile(name, mimeType).catch(notStored);
  let size = 0;
  try {
    for (let batch; !batch?.ended;) {
      batch = await read();
      await file.write(joinBytes(batch.pieces)).catch(notStored);
      size += batch.size;
      onProgress?.(batch.percent / 100);
      await nextTurn();
      checkCancelled();
    }
  } catch (error) {
    await file.close().catch(() => {});
    throw error;
  }
  return { name, size, handOver: await file.close().catch(notStored) };
}
