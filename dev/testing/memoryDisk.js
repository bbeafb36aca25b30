// The part of expo-file-system that the app uses, in memory.
import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

const files = new Map();
const folders = new Set(['/cache', '/documents']);

function refuse(condition, reason) {
  if (condition) throw new Error(reason);
}

class Entry {
  constructor(start, ...names) {
    // The library leaves these unescaped, and java.net.URI then throws.
    refuse(/[[\]^|]/.test(names.join()), 'Illegal character in path');
    const { protocol, pathname } = new URL(start.uri ?? start);
    refuse(protocol !== 'file:', 'Not a file');
    this.path = posix.join(decodeURIComponent(pathname), ...names);
  }

  get uri() {
    return `file://${this.path.split('/').map(encodeURIComponent).join('/')}`;
  }

  get name() {
    return posix.basename(this.path);
  }
}

export class Directory extends Entry {
  get exists() {
    return folders.has(this.path);
  }

  list() {
    const inside = [...files.keys()].filter((path) => posix.dirname(path) === this.path);
    return inside.map((path) => new File(this, posix.basename(path)));
  }

  delete() {
    refuse(!this.exists, 'The folder does not exist');
    for (const file of this.list()) file.delete();
    folders.delete(this.path);
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.path);
  }

  get size() {
    return files.get(this.path)?.length ?? 0;
  }

  create({ intermediates, overwrite } = {}) {
    refuse(this.exists && !overwrite, 'The file already exists');
    if (intermediates) folders.add(posix.dirname(this.path));
    this.write('');
  }

  write(content) {
    refuse(!folders.has(posix.dirname(this.path)), 'The folder does not exist');
    refuse(typeof content !== 'string' && !ArrayBuffer.isView(content), 'Neither text nor a typed array');
    files.set(this.path, Buffer.from(content));
  }

  bytesSync() {
    refuse(!this.exists, 'The file does not exist');
    return new Uint8Array(files.get(this.path));
  }

  bytes = async () => this.bytesSync();
  arrayBuffer = async () => this.bytesSync().buffer;

  open() {
    refuse(!this.exists, 'The file does not exist');
    let closed = false;
    return {
      writeBytes: (bytes) => {
        refuse(closed, 'The handle is closed');
        this.write(Buffer.concat([files.get(this.path), bytes]));
      },
      close: () => void (closed = true),
    };
  }

  rename(name) {
    const renamed = posix.join(posix.dirname(this.path), name);
    refuse(files.has(renamed), 'The file already exists');
    files.set(renamed, Buffer.from(this.bytesSync()));
    this.delete();
    this.path = renamed;
  }

  delete() {
    refuse(!files.delete(this.path), 'The file does not exist');
  }
}

export const Paths = { cache: new Directory('file:///cache'), document: new Directory('file:///documents') };

/** Leaves a file in the cache under a made-up name, as the pickers and the printer do, and gives its address. */
export function cachedFile(folder, extension, content) {
  const file = new File(Paths.cache, folder, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}
