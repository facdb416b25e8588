export interface SharedFile {
  /** ASCII letters, digits, `_`, `.` and `-`. */
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** Dismissing the share sheet resolves; only a failure rejects. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
}
