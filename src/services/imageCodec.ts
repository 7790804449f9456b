/** A temporary file. Its owner deletes it with `deleteTemporaryFile`. */
export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface ImageEncoding {
  format: 'jpeg' | 'png';
  /** 1 to 100. PNG ignores it. */
  quality: number;
}

/**
 * Native, asynchronous transcoding. Outputs have the EXIF orientation applied
 * and no metadata. Transparent pixels have an unspecified color in a JPEG.
 */
export interface ImageCodec {
  reencodeImage(uri: string, encoding: ImageEncoding): Promise<ImageFile>;
  /** Limits the longer side to `maxSide` pixels and never upscales. */
  downscaleImage(
    uri: string,
    maxSide: number,
    encoding: ImageEncoding,
  ): Promise<ImageFile>;
}
