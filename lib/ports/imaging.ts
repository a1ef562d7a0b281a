import type { ImageConversion } from '@/lib/domain/imageConversions';

export type EncodedImage = { bytes: Uint8Array; width: number; height: number };

export interface ImageProcessor {
  /** Re-encodes the image upright and without metadata. It is reduced to fit, never enlarged. */
  convertImage(sourceUri: string, conversion: ImageConversion): Promise<EncodedImage>;
  /** Like `convertImage`, with the base64 encoding done natively. */
  convertToBase64(
    sourceUri: string,
    conversion: ImageConversion
  ): Promise<{ base64: string; width: number; height: number }>;
}

/** Each method returns the URIs of temporary images, or none if the user cancels. */
export interface ImageSources {
  pickImages(maxCount: number): Promise<string[]>;
  /** May return more than `maxCount` pages. Rejects if the scanner is unavailable. */
  scanPages(maxCount: number): Promise<string[]>;
  /** The system camera followed by its crop screen. */
  takeCroppedPhoto(): Promise<string[]>;
  /** The result of a picker during which Android ended the app. It is returned once. */
  takePendingImages(): Promise<string[]>;
  /** Deletes a temporary image, which can hold GPS tags. The user's library is not affected. */
  deleteTemporaryImage(uri: string): Promise<void>;
}

export interface CameraPermission {
  isGranted(): Promise<boolean>;
  /** Prompts if the system allows it, and resolves with whether access is granted. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export type ImagingPorts = {
  imageProcessor: ImageProcessor;
  imageSources: ImageSources;
  cameraPermission: CameraPermission;
};
