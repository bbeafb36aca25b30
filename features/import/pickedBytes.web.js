export const pickedSize = (picked) => picked.file.size;
export const pickedBytes = async (picked) => new Uint8Array(await picked.file.arrayBuffer());
export const forgetPicked = (picked) => URL.revokeObjectURL(picked.uri);
