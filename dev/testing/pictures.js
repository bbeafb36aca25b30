/** An Exif block with an orientation and a place on Earth. */
function exifOf(orientation) {
  const tiff = Buffer.from(
    `4d4d002a00000008 0002 0112000300000001000${orientation}0000 882500040000000100000026 00000000
     0001 00010002000000024e000000 00000000`.replace(/\s/g, ''),
    'hex',
  );
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, tiff.length + 8]), Buffer.from('Exif\0\0'), tiff]);
}

/** A JPEG as a camera would write it, drawn by the page: sky over ground. It has the shape that a file chooser takes. */
export async function cameraFile(page, { name = 'load.jpg', width = 800, height = 600, orientation = 1 } = {}) {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      pen.fillStyle = 'skyblue';
      pen.fillRect(0, 0, size.width, size.height);
      pen.fillStyle = 'peru';
      pen.fillRect(0, size.height / 2, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  const plain = Buffer.from(address.split(',')[1], 'base64');
  const buffer = Buffer.concat([plain.subarray(0, 2), exifOf(orientation), plain.subarray(2)]);
  return { name, mimeType: 'image/jpeg', buffer };
}

/** A JPEG's `width` and `height`, and whether it `hasExif`, read from its own markers. */
export function describeJpeg(bytes) {
  let hasExif = false;
  for (let at = 2; bytes.readUInt16BE(0) === 0xffd8; at += 2 + bytes.readUInt16BE(at + 2)) {
    const marker = bytes.readUInt16BE(at);
    hasExif ||= marker === 0xffe1;
    if (marker === 0xffc0) return { height: bytes.readUInt16BE(at + 5), width: bytes.readUInt16BE(at + 7), hasExif };
  }
  throw new Error('That is not a JPEG.');
}

/** Opens the composer's photo dialog, and chooses these files from the library. */
export async function choosePhotos(page, files) {
  await page.getByRole('button', { name: 'Add photos', exact: true }).click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await choosing).setFiles(files);
}
