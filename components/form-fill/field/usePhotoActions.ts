import { useServices } from '@/components/app/contexts';
import { countFreeAttachments } from '@/lib/domain/form/attachments';
import type { FieldAddress } from '@/lib/domain/form/form';
import { recordError } from '@/lib/services/diagnostics';
import { attachImages, type ImageTarget } from '@/lib/services/imageCapture';
import { runSystemPicker } from '@/lib/services/pendingImages';
import { showDialog } from '@/store/dialogStore';

import { showAttachmentLimit } from '../attachmentLimit';
import { useSession } from '../sessionContext';

type PhotoActions = {
  /** Resolves with whether another image fits, after explaining the limit if it does not. */
  checkCapacity: () => Promise<boolean>;
  /** Resolves with whether every image was stored. A failure is shown to the user. */
  addImages: (kind: ImageTarget['kind'], sourceUris: string[]) => Promise<boolean>;
  addFromLibrary: () => Promise<void>;
  addFromScanner: () => Promise<void>;
};

export function usePhotoActions(address: FieldAddress): PhotoActions {
  const context = useServices();
  const session = useSession();
  const { imageSources } = context;
  const countRemainingAttachments = (): number => countFreeAttachments(session.getForm(), address);

  async function checkCapacity(): Promise<boolean> {
    if (countRemainingAttachments() <= 0) await showAttachmentLimit(session);
    return countRemainingAttachments() > 0;
  }

  async function addImages(kind: ImageTarget['kind'], sourceUris: string[]): Promise<boolean> {
    try {
      const skippedCount = await session.runTask(() =>
        attachImages(context, session, { ...address, kind }, sourceUris)
      );
      if (skippedCount > 0) await showAttachmentLimit(session);
      return skippedCount === 0 && session.status.getState().failure === null;
    } catch (error) {
      session.reportFileFailure(error);
      return false;
    }
  }

  async function addFromPicker(
    kind: ImageTarget['kind'],
    pickImages: () => Promise<string[]>
  ): Promise<void> {
    // iOS closes its picker before it has downloaded the chosen images.
    const sourceUris = await session.runTask(() =>
      runSystemPicker(context, session.getForm().id, { ...address, kind }, pickImages)
    );
    await addImages(kind, sourceUris);
  }

  // Android downloads its scanner on first use, which fails offline.
  async function offerCroppedPhoto(scannerError: unknown): Promise<string[]> {
    await recordError(context, 'scanPages', scannerError);
    const isAccepted = await showDialog({
      title: "The scanner isn't ready",
      message:
        'It may need a connection the first time. You can photograph the page and crop it instead.',
      choices: [{ label: 'Take photo and crop', value: true, variant: 'primary' }],
    });
    return isAccepted ? imageSources.takeCroppedPhoto() : [];
  }

  return {
    checkCapacity,
    addImages,
    addFromLibrary: () =>
      addFromPicker('photo', () => imageSources.pickImages(countRemainingAttachments())),
    addFromScanner: () =>
      addFromPicker('scan', () =>
        imageSources.scanPages(countRemainingAttachments()).catch(offerCroppedPhoto)
      ),
  };
}
