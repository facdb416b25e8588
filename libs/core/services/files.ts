export interface StoredFile {
  fileName: string;
  sizeBytes: number;
  /** Playable by `AudioPlayer`. It can change between launches, so it must not be persisted. */
  uri: string;
}

export interface DownloadRequest {
  url: string;
  /** ASCII letters, digits, `_`, `.` and `-`. */
  fileName: string;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

export type DownloadResult =
  | { status: 'downloaded'; file: StoredFile }
  | { status: 'httpError'; statusCode: number };

/** The app's downloads directory, which is excluded from backups. */
export interface Files {
  /** Stores the complete file or nothing. Rejects when the connection or the write fails. */
  download(request: DownloadRequest): Promise<DownloadResult>;
  list(): Promise<StoredFile[]>;
  /** Also resolves when `fileName` is absent. */
  delete(fileName: string): Promise<void>;
}
