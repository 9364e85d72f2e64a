// The document picker adapter over expo-document-picker.
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

// Android's Downloads provider keeps the type that the server sent, which is often not application/zip.
const ZIP_MIME_TYPES = ["application/zip", "application/x-zip-compressed", "application/octet-stream"];

export function createDeviceDocumentPicker() {
  return {
    async pickZipFile() {
      const { canceled, assets } = await getDocumentAsync({
        type: ZIP_MIME_TYPES,
        copyToCacheDirectory: true,
      });
      if (canceled) {
        return null;
      }
      const [{ uri, name, size }] = assets;
      return { uri, name, byteCount: size ?? new File(uri).size };
    },
    deleteCopy: async (uri) => new File(uri).delete(),
  };
}
