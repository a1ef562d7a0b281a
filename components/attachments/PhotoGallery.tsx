import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { Overlay } from '@/components/ui/Overlay';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import type { Attachment } from '@/lib/domain/form/form';

import { PhotoViewer, type PhotoEditing } from './PhotoViewer';
import { StoredImageView } from './StoredImageView';

/** Four fit in a row of a card at 360 dp. */
export const THUMBNAIL_SIZE = 66;

type PhotoGalleryProps = {
  fieldLabel: string;
  photos: Attachment[];
  /** Omit for a read-only gallery. */
  editing?: PhotoEditing;
  /** Tiles that follow the thumbnails. */
  children?: ReactNode;
};

/** Thumbnails that open a full-screen viewer. */
export function PhotoGallery({
  fieldLabel,
  photos,
  editing,
  children,
}: PhotoGalleryProps): ReactElement {
  const colors = useColors();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const closeViewer = (): void => setOpenIndex(null);
  return (
    <View style={layoutStyles.wrap}>
      {photos.map(({ id, filePath, caption }, index) => (
        <Touchable
          key={id}
          aria-label={`${fieldLabel}: photo ${index + 1}`}
          onPress={() => setOpenIndex(index)}
          style={styles.thumbnail}
        >
          <StoredImageView
            filePath={filePath}
            label={caption || `Photo ${index + 1}`}
            fit="cover"
            style={[styles.thumbnail, { borderWidth: 1, borderColor: colors.divider }]}
          />
        </Touchable>
      ))}
      {children}
      {openIndex !== null && (
        <Overlay label={fieldLabel} onClose={closeViewer}>
          <PhotoViewer
            photos={photos}
            initialIndex={openIndex}
            editing={editing}
            onClose={closeViewer}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.input },
});
