import { File } from 'expo-file-system';

export const pickedSize = (picked) => picked.size ?? new File(picked.uri).size;
export const pickedBytes = (picked) => new File(picked.uri).bytes();
