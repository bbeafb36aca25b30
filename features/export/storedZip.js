// A zip of files that need no packing. JSZip sends a message for each 16 kB, and over a site's photos those pile up.
import { joinBytes } from './joinBytes';

const MARK = { entry: 0x04034b50, listed: 0x02014b50, end: 0x06054b50 };
const VERSION = 10;
const UTF8_NAME = 0x800;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, crc) => {
  for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  return crc;
});

function crcOf(bytes) {
  let crc = -1;
  for (let at = 0; at < bytes.length; at += 1) crc = (crc >>> 8) ^ CRC_TABLE[(crc ^ bytes[at]) & 0xff];
  return ~crc;
}

const shorts = (...numbers) => numbers.flatMap((number) => [number & 0xff, (number >>> 8) & 0xff]);
const longs = (...numbers) => numbers.flatMap((number) => shorts(number, number >>> 16));

/** In UTC, as JSZip dates the tables. */
const stampOf = (date) =>
  shorts(
    (date.getUTCHours() << 11) | (date.getUTCMinutes() << 5),
    ((date.getUTCFullYear() - 1980) << 9) | ((date.getUTCMonth() + 1) << 5) | date.getUTCDate(),
  );

/** Passes `write` the zip of these `{ path, bytes }`, an entry at a time. It holds under 65,536 of them and 4 GB. */
export async function writeStoredZip(entries, write) {
  const stamp = stampOf(new Date());
  const listed = [];
  let offset = 0;
  for (const { path, bytes } of entries) {
    const name = new TextEncoder().encode(path);
    const facts = [
      ...shorts(VERSION, UTF8_NAME, 0),
      ...stamp,
      ...longs(crcOf(bytes), bytes.length, bytes.length),
      ...shorts(name.length, 0),
    ];
    const header = new Uint8Array([...longs(MARK.entry), ...facts, ...name]);
    // No comment, the first disk, and no attributes.
    const place = [...shorts(0, 0, 0), ...longs(0, offset)];
    listed.push(new Uint8Array([...longs(MARK.listed), ...shorts(VERSION), ...facts, ...place, ...name]));
    await write(header, bytes);
    offset += header.length + bytes.length;
  }
  const directory = joinBytes(listed);
  const counts = shorts(0, 0, entries.length, entries.length);
  await write(
    directory,
    new Uint8Array([...longs(MARK.end), ...counts, ...longs(directory.length, offset), ...shorts(0)]),
  );
}
