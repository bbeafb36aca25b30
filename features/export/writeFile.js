import { Refusal } from '#rules/failures';
import { createFile } from '@/utils/exportFiles';
import { nextTurn } from './nextTurn';

const notStored = (error) => Promise.reject(new Refusal(507, 'not_stored', {}, error));

/**
 * Makes a file on the device. `fill` gets a function that adds pieces to it, and then gives the screen a turn.
 * @returns {Promise<{ name: string, size: number, handOver: () => Promise<void> }>}
 */
export async function writeFile({ name, mimeType, checkCancelled }, fill) {
  const file = await createFile(name, mimeType).catch(notStored);
  let size = 0;
  try {
    await fill(async (...pieces) => {
      for (const piece of pieces.filter(({ length }) => length > 0)) {
        await file.write(piece).catch(notStored);
        size += piece.length;
      }
      await nextTurn();
      checkCancelled();
    });
  } catch (error) {
    await file.close().catch(() => {});
    throw error;
  }
  return { name, size, handOver: await file.close().catch(notStored) };
}
