/** The document picker adapter over expo-document-picker. */
import { isRunningInExpoGo } from "expo";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

// Android's Downloads provider keeps the type that the server sent, which is often not application/zip.
const ZIP_MIME_TYPES = ["application/zip", "application/x-zip-compressed", "application/octet-stream"];

export function createDeviceDocumentPicker() {
  return {
    async pickZipFile() {
      const { canceled, assets } = await getDocumentAsync({
        type: ZIP_MIME_TYPES,
        // Android's Expo Go puts the copy outside the directories that it lets a project read.
        copyToCacheDirectory: !(Platform.OS === "android" && isRunningInExpoGo()),
      });
      if (canceled) {
        return null;
      }
      const [{ uri, name, size }] = assets;
      return { uri, name, byteCount: size ?? new File(uri).size };
    },
    async deleteCopy(uri) {
      // A content: URI is the rider's original document.
      if (uri.startsWith("file:")) new File(uri).delete();
    },
  };
}
