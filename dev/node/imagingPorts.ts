import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { wrapError } from '@/lib/domain/errors';
import type { ImageProcessor, ImagingPorts } from '@/lib/ports/imaging';

import { requireNodeModule } from './requireNodeModule';

function toSharpInput(uri: string): Buffer | string {
  return uri.startsWith('data:')
    ? Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')
    : fileURLToPath(uri);
}

const imageProcessor: ImageProcessor = {
  async convertImage(sourceUri, { maxLongEdge, format, quality }) {
    const sharp: typeof import('sharp') = requireNodeModule('sharp');
    try {
      const { data, info } = await sharp(toSharpInput(sourceUri))
        .autoOrient()
        .resize(maxLongEdge, maxLongEdge, { fit: 'inside', withoutEnlargement: true })
        .toFormat(format, format === 'jpeg' ? { quality: Math.round(quality * 100) } : {})
        .toBuffer({ resolveWithObject: true });
      return { bytes: new Uint8Array(data), width: info.width, height: info.height };
    } catch (error) {
      throw wrapError(error, 'imageUnreadable');
    }
  },
  async convertToBase64(sourceUri, conversion) {
    const { bytes, width, height } = await imageProcessor.convertImage(sourceUri, conversion);
    return { base64: Buffer.from(bytes).toString('base64'), width, height };
  },
};

export function createNodeImagingPorts(): ImagingPorts {
  return {
    imageProcessor,
    imageSources: {
      pickImages: async () => [],
      scanPages: async () => [],
      takeCroppedPhoto: async () => [],
      takePendingImages: async () => [],
      deleteTemporaryImage: (uri) => rm(fileURLToPath(uri), { force: true }),
    },
    cameraPermission: {
      isGranted: async () => true,
      request: async () => true,
      openSettings: async () => undefined,
    },
  };
}
