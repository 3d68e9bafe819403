// Files that the user chooses.
//   pickCsv()  { name, size, body }, or null if they cancel. `body` is what
//              axios can send, or null where `size` is past the import limit.
import { LIMITS } from '@footround/domain/limits';
import { errorCodes, pick, types } from '@react-native-documents/picker';

// Mail apps and cloud drives often label a CSV as plain text or as Excel's.
const CSV_TYPES = [types.csv, types.plainText, types.xls];

async function read({ name, size, uri }) {
  if (size > LIMITS.importBytes) {
    return { name, size, body: null };
  }
  // Bytes, since the server works out the encoding. Not a Blob: axios does not
  // recognise React Native's, and would send it as JSON.
  const body = await (await fetch(uri)).arrayBuffer();
  return { name, size: body.byteLength, body };
}

export const files = {
  async pickCsv() {
    try {
      const [file] = await pick({ type: CSV_TYPES });
      return await read(file);
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw new Error(
        'That file could not be read. Save it to this phone and try again.',
        { cause: error },
      );
    }
  },
};
