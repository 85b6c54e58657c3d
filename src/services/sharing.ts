export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** The system share sheet and clipboard. Dismissing the sheet is not an error. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): void;
}
