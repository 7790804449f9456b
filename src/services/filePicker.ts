/** `name`, `mimeType` and `sizeBytes` are unverified values from the provider. */
export interface PickedFile {
  uri: string;
  name: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
}

export interface PickOptions {
  allowsMultiple: boolean;
}

/** How the operating system alters files on their way through a picker. */
export interface PickerBehavior {
  /** The gallery may report a media ID instead of the file name (Android). */
  hidesGalleryNames: boolean;
  /** GPS tags are zeroed without the media location permission (Android). */
  redactsLocation: boolean;
  /** The gallery supplies a JPEG for a HEIC photo (iOS). */
  convertsHeicToJpeg: boolean;
}

/** The system pickers. A cancelled picker resolves to an empty array. */
export interface FilePicker {
  behavior: PickerBehavior;
  pickGalleryImages(options: PickOptions): Promise<PickedFile[]>;
  pickDocuments(
    kind: 'image' | 'pdf',
    options: PickOptions,
  ): Promise<PickedFile[]>;
  /** Resolves to true when the permission is granted. */
  requestMediaLocationPermission(): Promise<boolean>;
}
