export interface TextFile {
  fileName: string;
  text: string;
  mimeType: string;
}

/**
 * Paths use `/` and are relative to the documents directory, whose absolute location changes
 * between app versions.
 */
export interface FileStorage {
  /** Creates the parent directories and replaces an existing file. A failure leaves no partial file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  checkFileExists(path: string): Promise<boolean>;
  /**
   * Opens the file in the system viewer, or in the share sheet when no viewer accepts `mimeType`.
   * It may settle only after the user returns to the app.
   */
  openFile(path: string, mimeType: string): Promise<void>;
  /** Offers the file in the share sheet without storing it in the documents directory. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Returns the total size in bytes, including subdirectories; 0 for a missing directory. */
  getDirectorySize(path: string): Promise<number>;
  /** Does nothing for a missing directory. */
  deleteDirectory(path: string): Promise<void>;
}
