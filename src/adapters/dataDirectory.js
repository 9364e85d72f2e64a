/** Locates the app's data directory: one subdirectory of the documents directory, which one backup rule excludes. */
import { Directory, File, Paths } from "expo-file-system";

const DATA_DIRECTORY_NAME = "transit";

export function getDataDirectory(path) {
  return new Directory(Paths.document, `${DATA_DIRECTORY_NAME}/${path}`);
}

export function getDataFile(path) {
  return new File(Paths.document, `${DATA_DIRECTORY_NAME}/${path}`);
}
