const IMPORT_FILE_NAME = 'sandglow-import';

// onShare receives {fileName, mimeType, text} for each shared file or text.
// chooseFile resolves to {name, size, text()}, or to null when cancelled.
export const createFakeFileTransfer = ({
  onShare = () => {},
  chooseFile = async () => null,
} = {}) => {
  const sharedItems = [];
  const cache = {exportedName: null, importedName: null};
  let pickedFile = null;
  let shareOutcome = 'completed';
  let isDiskFull = false;

  const assertFreeSpace = () => {
    if (isDiskFull) {
      throw new Error('ENOSPC: no space left on device');
    }
  };

  const shareItem = async item => {
    if (shareOutcome === 'failed') {
      throw new Error('The share sheet failed to open');
    }
    if (shareOutcome === 'cancelled') {
      return false;
    }
    sharedItems.push(item);
    await onShare(item);
    return true;
  };

  const shareFile = async ({fileName, mimeType, chunks, onProgress}) => {
    cache.exportedName = null;
    assertFreeSpace();
    const text = chunks.join('');
    if (!text.isWellFormed()) {
      throw new URIError('chunks contains a lone surrogate');
    }
    cache.exportedName = fileName;
    onProgress?.(1);
    return shareItem({fileName, mimeType, text});
  };

  const pickFile = async () => {
    const file = pickedFile ?? (await chooseFile());
    if (file === null) {
      return null;
    }
    return {
      getSize: async () => file.size,
      readText: async () => {
        assertFreeSpace();
        cache.importedName = IMPORT_FILE_NAME;
        return file.text();
      },
      deleteCopy: async () => {
        cache.importedName = null;
      },
    };
  };

  return {
    shareFile,
    saveFile: shareFile,
    pickFile,
    shareText: ({title, text}) =>
      shareItem({fileName: `${title}.txt`, mimeType: 'text/plain', text}),
    clearCache: async () => {
      cache.exportedName = null;
      cache.importedName = null;
    },

    getSharedItems: () => sharedItems,
    getCachedFileNames: () => Object.values(cache).filter(Boolean),
    setPickedFile: ({
      text,
      name = 'sandglow-backup.json',
      size = new TextEncoder().encode(text).length,
    }) => {
      pickedFile = {name, size, text: async () => text};
    },
    // outcome is 'completed', 'cancelled' or 'failed'.
    setShareOutcome: outcome => {
      shareOutcome = outcome;
    },
    setDiskFull: value => {
      isDiskFull = value;
    },
  };
};
