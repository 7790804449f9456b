// A fake of expo-file-system's native half, backed by a temporary directory.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const SANDBOX_DIRECTORY = join(tmpdir(), `nameleaf-${randomUUID()}`);
// The characters that java.net.URI accepts in a path.
const VALID_FILE_URI = /^file:\/\/(?:[\w\-.!~*'()/:@&=+$,;]|%[\dA-F]{2})*$/;

function encodePath(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

class NativeEntry {
  constructor(uri) {
    if (!VALID_FILE_URI.test(uri)) throw new Error(`Illegal URI: ${uri}`);
    this.uri = uri;
    this.path = decodeURIComponent(uri.slice('file://'.length));
  }

  get stats() {
    return fs.existsSync(this.path) ? fs.statSync(this.path) : null;
  }

  validatePath() {}

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends NativeEntry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? null;
  }

  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  async copy(destination) {
    // Yields first, as the native copy runs on another thread.
    await Promise.resolve();
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    nativeFileSystem.openHandleCount += 1;
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        return bytes.slice(0, count);
      },
      writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
      close() {
        fs.closeSync(descriptor);
        nativeFileSystem.openHandleCount -= 1;
      },
    };
  }
}

class FileSystemDirectory extends NativeEntry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates }) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: encodePath(join(this.path, entry.name)),
    }));
  }
}

export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  cacheDirectory: getSandboxUri('cache/'),
  documentDirectory: getSandboxUri('documents/'),
  pickDirectoryAsync: jest.fn(),
  openHandleCount: 0,
};

export function createSandbox() {
  for (const name of ['cache', 'documents', 'output']) {
    fs.mkdirSync(join(SANDBOX_DIRECTORY, name), { recursive: true });
  }
}

export function deleteSandbox() {
  fs.rmSync(SANDBOX_DIRECTORY, { recursive: true });
}

export function getSandboxUri(relativePath) {
  return encodePath(join(SANDBOX_DIRECTORY, relativePath));
}

/** Returns the URI of the file. */
export function writeSandboxFile(relativePath, content) {
  const path = join(SANDBOX_DIRECTORY, relativePath);
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  return encodePath(path);
}

/** Returns null for a missing file. */
export function readSandboxFile(relativePath) {
  const path = join(SANDBOX_DIRECTORY, relativePath);
  return fs.existsSync(path) ? fs.readFileSync(path, 'utf8') : null;
}
