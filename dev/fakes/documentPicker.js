/** A document picker adapter. The rider cancels, unless `setPickedFile({ uri, name, byteCount })` was called. */

export function createFakeDocumentPicker() {
  let pickedFile = null;
  const deletedUris = [];

  return {
    deletedUris,
    async deleteCopy(uri) {
      deletedUris.push(uri);
    },
    pickZipFile: async () => pickedFile,
    setPickedFile(file) {
      pickedFile = file;
    },
  };
}
