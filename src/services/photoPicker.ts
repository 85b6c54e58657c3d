export interface PhotoPickerService {
  /** Resolves to a base64 image whose longer side is at most `maxSidePx`, or null on cancel. */
  pickPhoto(maxSidePx: number): Promise<string | null>;
}
