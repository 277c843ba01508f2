export interface SharedFile {
  fileName: string;
  /** The content as a base64 data: URL, with its media type. */
  dataUrl: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
