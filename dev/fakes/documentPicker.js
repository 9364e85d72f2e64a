// A document picker adapter. The rider cancels, unless `setPickedFile({ uri, name, byteCount })` was called.

export function createFakeDocumentPicker() {
  let pickedFile = null;

  return {
    pickZipFile: async () => pickedFile,
    setPickedFile(file) {
      pickedFile = file;
    },
  };
}
