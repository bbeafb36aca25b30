const FIRST_SIZE = 1024 * 1024;

function doubled(buffer) {
  const larger = new Uint8Array(2 * buffer.byteLength);
  larger.set(new Uint8Array(buffer));
  return larger.buffer;
}

/** Each read takes the buffer away and gives it back in what was read. One that fails keeps it. */
async function readInto(buffer, body) {
  const reader = body.getReader({ mode: 'byob' });
  for (let size = 0; ;) {
    if (size === buffer.byteLength) buffer = doubled(buffer);
    const { value, done } = await reader.read(new Uint8Array(buffer, size));
    buffer = value.buffer;
    size += value.length;
    if (done) return new Uint8Array(buffer, 0, size);
  }
}

/** Reads each photo over the one before, because a browser lets hundreds of used buffers pile up before it frees any. */
export function photoDownloader(bucket) {
  let last;
  return async (key) => {
    const { data: body } = await bucket.download(key).asStream();
    if (!body) return null;
    // Older Safari cannot read into a given buffer.
    if (!globalThis.ReadableStreamBYOBReader) return new Uint8Array(await new Response(body).arrayBuffer());
    last = await readInto(last?.buffer.byteLength ? last.buffer : new ArrayBuffer(FIRST_SIZE), body);
    return last;
  };
}
