const EXPORT_DIRECTORY = 'exports';
const IMPORT_FILE_NAME = 'sandglow-import';

// A multiple of 3, so that base64 chunks concatenate without padding.
const READ_CHUNK_BYTES = 3 * 1024 * 1024;

// react-native-fs implements its 'utf8' encoding in JavaScript, one character at
// a time, which blocks for seconds on a backup. These built-ins are native.
const encodeBase64 = text => btoa(unescape(encodeURIComponent(text)));
const decodeBase64 = base64 => decodeURIComponent(escape(atob(base64)));

const toPath = fileUri => decodeURIComponent(fileUri.replace('file://', ''));

export const createFileTransfer = ({
  fileSystem,
  share,
  documentPicker,
  platform,
}) => {
  const isAndroid = platform === 'android';
  const exportDirectory = `${fileSystem.CachesDirectoryPath}/${EXPORT_DIRECTORY}`;

  const deleteIfPresent = async path => {
    if (await fileSystem.exists(path)) {
      await fileSystem.unlink(path);
    }
  };

  // keepLocalCopy puts each copy in a new directory with a random name, and does
  // not report that name after a failure.
  const deleteImportedFiles = async () => {
    const entries = await fileSystem.readDir(fileSystem.CachesDirectoryPath);
    for (const {path} of entries) {
      if (await fileSystem.exists(`${path}/${IMPORT_FILE_NAME}`)) {
        await fileSystem.unlink(path);
      }
    }
  };

  // Resolves to false when the user cancelled. Android also reports most
  // completed shares as cancelled (react-native-share#1664), so its result is
  // not used.
  const openShareSheet = async (title, content) => {
    const {success} = await share.open({
      ...content,
      title,
      failOnCancel: false,
    });
    return success || isAndroid;
  };

  // An Android app can read the file after share.open has resolved, so the file
  // stays in the cache until the next export.
  const writeExportFile = async ({fileName, chunks, onProgress}) => {
    const path = `${exportDirectory}/${fileName}`;
    await deleteIfPresent(exportDirectory);
    await fileSystem.mkdir(exportDirectory);
    try {
      for (const [index, chunk] of chunks.entries()) {
        await fileSystem.appendFile(path, encodeBase64(chunk), 'base64');
        onProgress?.((index + 1) / chunks.length);
      }
    } catch (error) {
      await deleteIfPresent(exportDirectory);
      throw error;
    }
    return `file://${path}`;
  };

  // file is {title, fileName, mimeType, chunks, onProgress}.
  const shareFile = async file => {
    const url = await writeExportFile(file);
    return openShareSheet(file.title, {url, type: file.mimeType});
  };

  // Resolves to the one document of a picker dialog, or to null when cancelled.
  const waitForDocument = async dialogPromise => {
    try {
      const [response] = await dialogPromise;
      return response;
    } catch (error) {
      if (error.code === documentPicker.errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  };

  // Like shareFile, but reports a cancellation on both platforms. Android's share
  // sheet cannot, so there it opens the system's save dialog.
  const saveFile = async file => {
    if (!isAndroid) {
      return shareFile(file);
    }
    const {fileName, mimeType} = file;
    const sourceUris = [await writeExportFile(file)];
    const response = await waitForDocument(
      documentPicker.saveDocuments({sourceUris, fileName, mimeType}),
    );
    if (response?.error) {
      throw new Error(`saveDocuments failed: ${response.error}`);
    }
    return response !== null;
  };

  const copyToCache = async uri => {
    const [{status, localUri, copyError}] = await documentPicker.keepLocalCopy({
      files: [{uri, fileName: IMPORT_FILE_NAME}],
      destination: 'cachesDirectory',
    });
    if (status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copyError}`);
    }
    return toPath(localUri);
  };

  const readSize = async path => (await fileSystem.stat(path)).size;

  // On Android, readFile holds several copies of the file in the limited Java
  // heap. On iOS, read rejects its own arguments (react-native-fs#1246).
  const readBase64 = async path => {
    if (!isAndroid) {
      return fileSystem.readFile(path, 'base64');
    }
    const size = await readSize(path);
    let base64 = '';
    for (let offset = 0; offset < size; offset += READ_CHUNK_BYTES) {
      base64 += await fileSystem.read(path, READ_CHUNK_BYTES, offset, 'base64');
    }
    return base64;
  };

  // The copy is made on first use, so a file refused for its size is not copied.
  const createPickedFile = ({uri, size}) => {
    let pathPromise = null;
    const getPath = () => (pathPromise ??= copyToCache(uri));
    return {
      // Some Android document providers report no size.
      getSize: async () => size ?? readSize(await getPath()),
      readText: async () => decodeBase64(await readBase64(await getPath())),
      deleteCopy: async () => {
        // On iOS, uri is a temporary copy. On Android it is the user's own file.
        if (!isAndroid) {
          await deleteIfPresent(toPath(uri));
        }
        await deleteImportedFiles();
      },
    };
  };

  // Resolves to {getSize, readText, deleteCopy}, or to null when cancelled.
  const pickFile = async () => {
    const {types} = documentPicker;
    // Android's mail and storage apps often give a JSON file the generic type.
    const genericTypes = isAndroid ? ['application/octet-stream'] : [];
    const response = await waitForDocument(
      documentPicker.pick({
        mode: 'import',
        type: [types.json, types.plainText, ...genericTypes],
      }),
    );
    return response && createPickedFile(response);
  };

  return {
    shareFile,
    saveFile,
    pickFile,
    shareText: ({title, text}) =>
      openShareSheet(title, {subject: title, message: text}),
    clearCache: async () => {
      await deleteIfPresent(exportDirectory);
      await deleteImportedFiles();
    },
  };
};
