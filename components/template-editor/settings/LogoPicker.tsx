import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/app/useAction';
import { StoredImageView } from '@/components/attachments/StoredImageView';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Labeled } from '@/components/ui/Labeled';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { DOCUMENT_COLORS } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';
import type { EditorSession } from '@/store/editorSession';

import { useTemplateSelector } from '../useTemplateSelector';

export function LogoPicker({ session }: { session: EditorSession }): ReactElement {
  const logoPath = useTemplateSelector(session, ({ header }) => header.logoPath);
  const chooseLogo = useAction('chooseLogo', () => session.chooseLogo());
  return (
    <Labeled label="Logo">
      <View style={layoutStyles.row}>
        {logoPath !== null && (
          <StoredImageView filePath={logoPath} label="Logo" fit="contain" style={styles.logo} />
        )}
        <Button
          variant="tonal"
          icon={logoPath === null ? 'image-outline' : undefined}
          label={logoPath === null ? 'Choose logo' : 'Replace logo'}
          isBusy={chooseLogo.isRunning}
          isFlexible
          onPress={chooseLogo.run}
        />
        {logoPath !== null && (
          <IconButton
            icon="trash-outline"
            color="error"
            label="Remove logo"
            onPress={() => session.updateHeader({ logoPath: null })}
          />
        )}
      </View>
    </Labeled>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: 72,
    height: SIZE.largeButton,
    borderRadius: RADIUS.input,
    backgroundColor: DOCUMENT_COLORS.background,
  },
});
