import { encodeToBase64 } from '@cantoo/pdf-lib';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { wrapError } from '@/lib/domain/errors';
import type { ImageProcessor, ImagingPorts } from '@/lib/ports/imaging';

import { createSampleScanUri } from '../../sampleImages';
import { useDeviceState } from '../control-panel/deviceState';

const imageProcessor: ImageProcessor = {
  async convertImage(sourceUri, { maxLongEdge, format, quality }) {
    const image = new Image();
    image.src = sourceUri;
    await image
      .decode()
      .catch((error: unknown) => Promise.reject(wrapError(error, 'imageUnreadable')));
    const scale = Math.min(1, maxLongEdge / Math.max(image.width, image.height));
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
  },
  async convertToBase64(sourceUri, conversion) {
    const { bytes, width, height } = await imageProcessor.convertImage(sourceUri, conversion);
    return { base64: encodeToBase64(bytes), width, height };
  },
};

export const imagingPorts: ImagingPorts = {
  imageProcessor,
  imageSources: {
    async pickImages(maxCount) {
      const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1 });
      return assets?.map(({ uri }) => uri) ?? [];
    },
    async scanPages() {
      if (useDeviceState.getState().isScannerUnavailable) {
        throw new Error('scanner module is not installed');
      }
      return [createSampleScanUri()];
    },
    takeCroppedPhoto: async () => [createSampleScanUri()],
    takePendingImages: async () => [],
    deleteTemporaryImage: async (uri) => URL.revokeObjectURL(uri),
  },
  cameraPermission: {
    isGranted: async () => !useDeviceState.getState().isCameraDenied,
    request: async () => !useDeviceState.getState().isCameraDenied,
    async openSettings() {
      useDeviceState.setState({
        isCameraDenied: !window.confirm('System settings: allow Fieldquill to use the camera?'),
      });
      // AppState reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  },
};
