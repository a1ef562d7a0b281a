import { useState } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { useForegroundEffect } from '@/components/app/useForegroundEffect';

type CameraAccess = {
  isDenied: boolean;
  request: () => Promise<boolean>;
  openSettings: () => void;
};

/** After a denial, the permission is read again whenever the user returns to the app. */
export function useCameraAccess(): CameraAccess {
  const { cameraPermission } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const openSettings = useAction('openSettings', () => cameraPermission.openSettings());
  const readPermission = useAction('readCameraPermission', async () => {
    if (isDenied) setIsDenied(!(await cameraPermission.isGranted()));
  });
  useForegroundEffect(readPermission.run);

  async function request(): Promise<boolean> {
    const isGranted = await cameraPermission.request();
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, request, openSettings: openSettings.run };
}
