const MESSAGES = {
  disk_full:
    'This phone is out of storage, so that was not saved. Free some space and try again.',
  keychain:
    'The phone’s secure storage could not be read. Unlock the phone and try again. Your records are untouched.',
  key_missing:
    'The key to the records on this phone is missing from its secure storage. Restart the phone and try again.',
  newer_format:
    'The records on this phone were saved by a newer Footround. Update the app to open them.',
  unreadable:
    'The records on this phone could not be read or written. Nothing has been erased. Try again.',
};

/** A failure of the phone's own storage, worded for the practitioner. */
export class StorageError extends Error {
  constructor(code, cause) {
    super(MESSAGES[code], { cause });
    this.name = 'StorageError';
    this.code = code;
  }
}

export function throwStorageError(cause) {
  const full = /disk is full|SQLITE_FULL|no space left/i.test(cause?.message);
  throw new StorageError(full ? 'disk_full' : 'unreadable', cause);
}
