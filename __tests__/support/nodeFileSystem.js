import fs from 'node:fs';
import path from 'node:path';

// The part of expo-file-system that the app uses, on Node's fs. It throws where the library does.

class FileSystemEntry {
  constructor(...segments) {
    this.uri = path.join(...segments.map((segment) => segment.uri ?? segment));
    this.name = path.basename(this.uri);
    this.extension = path.extname(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }
}

export class File extends FileSystemEntry {
  copy(destination) {
    return fs.promises.copyFile(this.uri, destination.uri, fs.constants.COPYFILE_EXCL);
  }

  delete() {
    fs.unlinkSync(this.uri);
  }
}

export class Directory extends FileSystemEntry {
  create({ idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.uri);
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

export const Paths = { document: null };
