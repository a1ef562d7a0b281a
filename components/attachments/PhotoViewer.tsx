import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/FloatingBar';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { useContentPadding } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { ZoomableView } from '@/components/ui/ZoomableView';
import { DOCUMENT_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import type { Attachment } from '@/lib/domain/form/form';
import { LIMITS } from '@/lib/domain/limits';

import { StoredImageView } from './StoredImageView';

export type PhotoEditing = {
  setCaption: (photo: Attachment, caption: string) => void;
  remove: (photo: Attachment) => void;
};

type PhotoViewerProps = {
  photos: Attachment[];
  initialIndex: number;
  editing?: PhotoEditing;
  onClose: () => void;
};

function CaptionInput({
  photo,
  editing,
}: {
  photo: Attachment;
  editing: PhotoEditing;
}): ReactElement {
  const [caption, setCaption] = useState(photo.caption);
  return (
    <TextBox
      label="Caption"
      placeholder="Add a caption"
      value={caption}
      maxLength={LIMITS.captionLength}
      enterKeyHint="done"
      onChangeText={(text) => {
        setCaption(text);
        editing.setCaption(photo, text);
      }}
    />
  );
}

export function PhotoViewer({
  photos,
  initialIndex,
  editing,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const [index, setIndex] = useState(initialIndex);
  const contentPadding = useContentPadding();
  const photo = photos[index];
  if (!photo) return null;

  const title = `Photo ${index + 1} of ${photos.length}`;
  const removeButton = editing && (
    <IconButton
      icon="trash-outline"
      color="error"
      label="Remove photo"
      onPress={() => {
        onClose();
        editing.remove(photo);
      }}
    />
  );
  return (
    <Screen
      header={<Header title={title} onClose={onClose} actions={removeButton} />}
      footer={
        <ActionBar>
          <IconButton
            isOutlined
            icon="chevron-back"
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Button label="Done" isFlexible onPress={onClose} />
          <IconButton
            isOutlined
            icon="chevron-forward"
            label="Next photo"
            isDisabled={index === photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </ActionBar>
      }
    >
      <View key={photo.id} style={[styles.content, contentPadding]}>
        {/* Above the image, where the keyboard cannot cover it. */}
        {editing ? (
          <CaptionInput photo={photo} editing={editing} />
        ) : (
          <Text align="center">{photo.caption}</Text>
        )}
        <View style={styles.frame}>
          <ZoomableView>
            <StoredImageView
              filePath={photo.filePath}
              label={photo.caption || title}
              fit="contain"
              style={layoutStyles.fill}
            />
          </ZoomableView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: DOCUMENT_COLORS.foreground,
  },
});
