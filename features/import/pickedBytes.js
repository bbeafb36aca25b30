import { File } from 'expo-file-system';

export const pickedSize = (picked) => picked.size ?? new File(picked.uri).size;
export const pickedBytes = (picked) => new File(picked.uri).bytes();

/** The picker copies whatever is chosen into the cache, however large it is. */
export const forgetPicked = (picked) => new File(picked.uri).delete();
