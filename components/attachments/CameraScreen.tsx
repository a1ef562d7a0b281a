import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViews } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ErrorState } from '@/components/ui/ErrorState';
import { ActionBar } from '@/components/ui/FloatingBar';
import { playHaptic } from '@/components/ui/haptics';
import { Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { useContentPadding } from '@/components/ui/ScreenScrollView';
import { DOCUMENT_COLORS } from '@/constants/colors';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { wrapError } from '@/lib/domain/errors';
import type { Attachment } from '@/lib/domain/form/form';
import { formatCount } from '@/lib/domain/text';
import type { CameraHandle, FlashMode } from '@/lib/ports/views';

import { StoredImageView } from './StoredImageView';

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { auto: 'on', on: 'off', off: 'auto' };

type CameraScreenProps = {
  photos: Attachment[];
  onPhotoTaken: (uri: string) => Promise<void>;
  onClose: () => void;
};

/** Stays open after each photo, so that the user can take several in a row. */
export function CameraScreen({ photos, onPhotoTaken, onClose }: CameraScreenProps): ReactElement {
  const { CameraPreview } = useViews();
  const contentPadding = useContentPadding();
  const cameraRef = useRef<CameraHandle>(null);
  const [flashMode, setFlashMode] = useState<FlashMode>('auto');
  const [isReady, setIsReady] = useState(false);
  const [mountError, setMountError] = useState<Error | null>(null);
  const lastPhoto = photos.at(-1);

  const takePhoto = useAction('takePhoto', async () => {
    playHaptic('selection');
    const uri = await cameraRef.current
      ?.takePhoto()
      .catch((error: unknown) => Promise.reject(wrapError(error, 'cameraFailed')));
    if (uri) await onPhotoTaken(uri);
  });

  const flashButton = (
    <Chip
      label={`Flash ${flashMode}`}
      icon={flashMode === 'off' ? 'flash-off-outline' : 'flash'}
      maxFontScale={BAR_MAX_FONT_SCALE}
      onPress={() => setFlashMode(NEXT_FLASH_MODES[flashMode])}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={lastPhoto ? formatCount(photos.length, 'photo') : 'Camera'}
          onClose={onClose}
          actions={flashButton}
        />
      }
      footer={
        <ActionBar>
          <Button
            isLarge
            icon="camera"
            label="Take photo"
            isFlexible
            isDisabled={!isReady || mountError !== null}
            isBusy={takePhoto.isRunning}
            onPress={takePhoto.run}
          />
          <Button
            isLarge
            variant="tonal"
            label="Done"
            isDisabled={takePhoto.isRunning}
            onPress={onClose}
          />
        </ActionBar>
      }
    >
      {mountError ? (
        <ErrorState error={mountError} onRetry={() => setMountError(null)} />
      ) : (
        <View style={[layoutStyles.fill, contentPadding]}>
          <View style={styles.viewfinder}>
            <CameraPreview
              ref={cameraRef}
              flashMode={flashMode}
              onReady={() => setIsReady(true)}
              onError={(error) => setMountError(wrapError(error, 'cameraFailed'))}
            />
            {lastPhoto && (
              <StoredImageView
                filePath={lastPhoto.filePath}
                label="Last photo"
                fit="cover"
                style={styles.lastPhoto}
              />
            )}
          </View>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: DOCUMENT_COLORS.foreground,
  },
  lastPhoto: {
    width: SIZE.largeButton,
    height: SIZE.largeButton,
    margin: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: DOCUMENT_COLORS.background,
  },
});
