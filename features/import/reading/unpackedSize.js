const DIRECTORY_END = 0x06054b50;
const DIRECTORY_ENTRY = 0x02014b50;
const SIZE_KEPT_ELSEWHERE = 0xffffffff;

/** What a zip's own directory says that it unpacks to. JSZip does not tell. */
function declaredSize(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const [short, long] = [(at) => view.getUint16(at, true), (at) => view.getUint32(at, true)];
  let end = bytes.length - 22;
  while (long(end) !== DIRECTORY_END) end -= 1;

  let size = 0;
  let at = long(end + 16);
  while (at < end && long(at) === DIRECTORY_ENTRY) {
    if (long(at + 24) !== SIZE_KEPT_ELSEWHERE) size += long(at + 24);
    at += 46 + short(at + 28) + short(at + 30) + short(at + 32);
  }
  return size;
}

function measure(entry, most) {
  return new Promise((resolve, reject) => {
    let size = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      size += chunk.length;
      if (size <= most) return;
      stream.pause();
      resolve(size);
    });
    stream.on('error', reject);
    stream.on('end', () => resolve(size));
    stream.resume();
  });
}

/** How many bytes a zip unpacks to, counted no further than just past `most`, and with none of them kept. */
export async function unpackedSize(bytes, most, JSZip) {
  const zip = await JSZip.loadAsync(bytes);
  const declared = declaredSize(bytes);
  if (declared > most) return declared;

  // The directory can be wrong, so a size that passes is counted too.
  let size = 0;
  for (const entry of zip.file(/./)) {
    size += await measure(entry, most - size);
    if (size > most) break;
  }
  return size;
}
