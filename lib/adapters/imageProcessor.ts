import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import { createTaskQueue } from '@/lib/domain/concurrency';
import { AppError, wrapError } from '@/lib/domain/errors';
import type { ImageConversion, ImageProcessor } from '@/lib/ports/imaging';

import { throwWriteError } from './diskSpace';
import { consumeTemporaryFile } from './fileStore';

// Android decodes at full size, which takes about 200 MB for 50 megapixels.
const enqueueConversion = createTaskQueue();

const FORMATS = {
  jpeg: { saveFormat: SaveFormat.JPEG, endBytes: [0xff, 0xd9] },
  png: { saveFormat: SaveFormat.PNG, endBytes: [0x60, 0x82] },
};

async function saveConvertedImage(
  sourceUri: string,
  { maxLongEdge, format, quality }: ImageConversion
): Promise<ImageResult> {
  const manipulation = ImageManipulator.manipulate(sourceUri);
  const nativeObjects: { release: () => void }[] = [manipulation];
  try {
    let image = await manipulation.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxLongEdge) {
      const size = image.width > image.height ? { width: maxLongEdge } : { height: maxLongEdge };
      image = await manipulation.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return await image
      .saveAsync({ format: FORMATS[format].saveFormat, compress: quality })
      .catch(throwWriteError);
  } catch (error) {
    throw wrapError(error, 'imageUnreadable');
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export const imageProcessor: ImageProcessor = {
  async convertImage(sourceUri, conversion) {
    const { uri, width, height } = await enqueueConversion(() =>
      saveConvertedImage(sourceUri, conversion)
    );
    const bytes = await consumeTemporaryFile(uri);
    // Android reports success for an image that a full disk truncated.
    if (bytes.slice(-2).join() !== FORMATS[conversion.format].endBytes.join()) {
      throw new AppError(
        'notEnoughSpace',
        `${conversion.format} of length=${bytes.length} has no end marker`
      );
    }
    return { bytes, width, height };
  },
};
