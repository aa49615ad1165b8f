import {entries} from '@dr.pogodin/react-native-fs';

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export const types = {pdf: 'application/pdf'};

export const pick = jest.fn();

// Like the library, it reports a failure in its result and does not reject.
export const keepLocalCopy = async ({files}) =>
  files.map(({uri, fileName}) => {
    if (!entries.has(uri)) {
      return {status: 'error', copyError: 'No such file'};
    }
    const copyPath = `/app/cache/random-id/${fileName}`;
    entries.set(copyPath, entries.get(uri));
    return {status: 'success', localUri: `file://${copyPath}`};
  });
