import { callNative, callNativeSync, performWrite } from './appProcess';
import { device, getFreeBytes } from './device';
import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  getBaseName,
  getParentUri,
  listFileUris,
  readFile,
  resolveReadableUri,
} from './storage';

const joinUri = (segments) => segments.map((segment) => segment.uri ?? segment).join('/');

function assertCanRelocate(source, target, { overwrite } = {}) {
  if (!readFile(source.uri)) {
    throw new Error(`Source does not exist: uri=${source.uri}`);
  }
  if (!device.directories.has(getParentUri(target.uri))) {
    throw new Error(`Destination directory does not exist: uri=${target.uri}`);
  }
  if (device.files.has(target.uri) && !overwrite) {
    throw new Error(`Destination already exists: uri=${target.uri}`);
  }
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get name() {
    return getBaseName(this.uri);
  }

  get exists() {
    // The library turns any exception from opening a content uri into false.
    const isUnreadable =
      this.uri.startsWith('content://') && device.failingCalls.has('open content');
    return callNativeSync('File.exists', () => !isUnreadable && readFile(this.uri) !== undefined);
  }

  get size() {
    return readFile(this.uri)?.sizeBytes ?? null;
  }

  get lastModified() {
    return readFile(this.uri)?.modifiedAtMs ?? null;
  }

  delete() {
    if (!readFile(this.uri) || this.uri.startsWith('content://')) {
      throw new Error(`Unable to delete uri=${this.uri}`);
    }
    performWrite(() => device.files.delete(resolveReadableUri(this.uri)));
  }

  move(target) {
    return callNative('File.move', () => {
      assertCanRelocate(this, target);
      performWrite(() => {
        device.files.set(target.uri, readFile(this.uri));
        device.files.delete(this.uri);
      });
      this.uri = target.uri;
    });
  }

  copy(target, options) {
    return callNative('File.copy', () => {
      assertCanRelocate(this, target, options);
      if (this.size > getFreeBytes()) {
        throw new Error(`ENOSPC: sizeBytes=${this.size}`);
      }
      performWrite(() => device.files.set(target.uri, { ...readFile(this.uri) }));
    });
  }
}

export class Directory {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return device.directories.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`Directory already exists: uri=${this.uri}`);
    }
    device.directories.add(this.uri);
  }

  list() {
    if (!this.exists) {
      throw new Error(`Directory does not exist: uri=${this.uri}`);
    }
    return callNativeSync('Directory.list', () =>
      listFileUris(this.uri).map((uri) => new File(uri)),
    );
  }
}

export const Paths = {
  document: new Directory(DOCUMENT_DIRECTORY),
  cache: new Directory(CACHE_DIRECTORY),
};

// The remaining exports belong to expo-file-system/legacy.

export const getFreeDiskStorageAsync = () => callNative('getFreeDiskStorageAsync', getFreeBytes);

export const deleteAsync = (uri, { idempotent } = {}) =>
  callNative('deleteAsync', () => {
    if (!uri.startsWith('file://') || (!device.files.has(uri) && !idempotent)) {
      throw new Error(`Unable to delete uri=${uri}`);
    }
    performWrite(() => device.files.delete(uri));
  });
