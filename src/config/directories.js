/** The subdirectories of the app's data directory. */

/** One immutable database per installed or pending schedule. */
export const SCHEDULE_DIRECTORY = "schedules";

/** Files that exist only while an install runs. Start-up empties it. */
export const DOWNLOAD_DIRECTORY = "downloads";
