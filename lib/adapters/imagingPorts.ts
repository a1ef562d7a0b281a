import { File } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';

import type { CameraPermission, ImageSources, ImagingPorts } from '@/lib/ports/imaging';

import { deleteIfExists } from './fileStore';
import { imageProcessor } from './imageProcessor';

function listImageUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

const imageSources: ImageSources = {
  pickImages: (maxCount) =>
    launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    }).then(listImageUris),
  async scanPages(maxCount) {
    const { scannedImages } = await DocumentScanner.scanDocument({ maxNumDocuments: maxCount });
    return scannedImages ?? [];
  },
  takeCroppedPhoto: () => launchCameraAsync({ allowsEditing: true }).then(listImageUris),
  async takePendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listImageUris(result) : [];
  },
  deleteTemporaryImage: async (uri) => deleteIfExists(new File(uri)),
};

const cameraPermission: CameraPermission = {
  isGranted: async () => (await getCameraPermissionsAsync()).granted,
  request: async () => (await requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};

export const imagingPorts: ImagingPorts = { imageProcessor, imageSources, cameraPermission };
