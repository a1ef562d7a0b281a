import { useImperativeHandle, useState, type ReactElement } from 'react';

import type { CameraPreviewProps } from '@/lib/ports/views';

import { createSamplePhotoUri } from '../../sampleImages';

export function CameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
  const [photoCount, setPhotoCount] = useState(0);
  const uri = createSamplePhotoUri(photoCount);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      setPhotoCount(photoCount + 1);
      return uri;
    },
  }));

  return (
    <img
      alt="Simulated camera view"
      src={uri}
      onLoad={onReady}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
