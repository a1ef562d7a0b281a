import { useState, type ReactElement } from 'react';

import { useAction } from '@/components/app/useAction';
import { AddTile } from '@/components/attachments/AddTile';
import { CameraScreen } from '@/components/attachments/CameraScreen';
import { PhotoGallery } from '@/components/attachments/PhotoGallery';
import type { PhotoEditing } from '@/components/attachments/PhotoViewer';
import { useCameraAccess } from '@/components/attachments/useCameraAccess';
import { Banner } from '@/components/ui/Banner';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { removeAttachments, setCaption } from '@/lib/domain/form/attachments';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';

import { useIsLocked, useSession } from '../sessionContext';
import { usePhotoActions } from './usePhotoActions';

/** The photos of a photo field or of a Fail, and the ways to add more. */
export function PhotoControl({
  item,
  hasError,
}: {
  item: EvaluatedField;
  hasError: boolean;
}): ReactElement {
  const { field, rowId, attachments } = item;
  const session = useSession();
  const isLocked = useIsLocked();
  const cameraAccess = useCameraAccess();
  const { checkCapacity, addImages, addFromLibrary, addFromScanner } = usePhotoActions({
    fieldId: field.id,
    rowId,
  });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeCamera = (): void => setIsCameraOpen(false);

  const openCamera = useAction('openCamera', async () =>
    setIsCameraOpen((await checkCapacity()) && (await cameraAccess.request()))
  );
  const scan = useAction('scanPages', async () => {
    if ((await checkCapacity()) && (await cameraAccess.request())) await addFromScanner();
  });
  const pick = useAction('pickImages', async () => {
    if (await checkCapacity()) await addFromLibrary();
  });

  async function addCameraPhoto(uri: string): Promise<void> {
    const canContinue = (await addImages('photo', [uri])) && (await checkCapacity());
    if (!canContinue) closeCamera();
  }

  const editing: PhotoEditing = {
    setCaption: ({ id }, caption) =>
      void session.setContent(setCaption(session.getForm().content, id, caption)),
    remove: ({ id }) =>
      session.setContentWithUndo(removeAttachments(session.getForm().content, [id]), {
        message: 'Photo removed',
      }),
  };

  if (isLocked) {
    return attachments.length > 0 ? (
      <PhotoGallery fieldLabel={field.label} photos={attachments} />
    ) : (
      <Text color="mutedText">No photos</Text>
    );
  }
  const tileProps = { fieldLabel: field.label, hasError };
  return (
    <>
      <PhotoGallery fieldLabel={field.label} photos={attachments} editing={editing}>
        <AddTile {...tileProps} label="Camera" icon="camera-outline" onPress={openCamera.run} />
        {field.type === 'photo' && (
          <AddTile
            {...tileProps}
            label="Scan"
            icon="scan-outline"
            isBusy={scan.isRunning}
            onPress={scan.run}
          />
        )}
        <AddTile
          {...tileProps}
          label="Library"
          icon="images-outline"
          isBusy={pick.isRunning}
          onPress={pick.run}
        />
      </PhotoGallery>
      {cameraAccess.isDenied && (
        <Banner
          tone="warning"
          icon="camera-outline"
          title="Camera access is off"
          message="Fieldquill needs the camera to take photos and scan pages. Allow it in Settings, or pick from your library."
          action={{ label: 'Open Settings', onPress: cameraAccess.openSettings }}
        />
      )}
      {isCameraOpen && (
        <Overlay label="Camera" onClose={closeCamera}>
          <CameraScreen photos={attachments} onPhotoTaken={addCameraPhoto} onClose={closeCamera} />
        </Overlay>
      )}
    </>
  );
}
