import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { BAR_OVERLAP } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { findSettingErrors, getDraftName } from '@/lib/domain/editor/templateDraft';
import { LIMITS } from '@/lib/domain/limits';
import type { EditorSession } from '@/store/editorSession';

import { useTemplateSelector } from '../useTemplateSelector';
import { AccentColorPicker } from './AccentColorPicker';
import { FOOTER_ALIGNMENTS, FooterItemEditor } from './FooterItemEditor';
import { HeaderFooterMiniature } from './HeaderFooterMiniature';
import { LogoPicker } from './LogoPicker';

// With less height above the keyboard, the miniature would cover the focused input.
const MIN_HEIGHT_FOR_MINIATURE = 460;

/** The header and footer of the template's PDF, under a miniature that stays in view. */
export function PageTab({ session }: { session: EditorSession }): ReactElement {
  const template = useTemplateSelector(session, (current) => current);
  const { header, footerItems } = template;
  const errors = findSettingErrors(template);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const isMiniatureVisible =
    useWindowDimensions().height - keyboardHeight >= MIN_HEIGHT_FOR_MINIATURE;

  function addFooterItem(): void {
    const unusedAlignment = FOOTER_ALIGNMENTS.find(({ value }) =>
      footerItems.every(({ align }) => align !== value)
    );
    session.updateSettings({
      footerItems: [...footerItems, { text: '', align: unusedAlignment?.value ?? 'left' }],
    });
  }

  function removeFooterItem(index: number): void {
    session.setTemplateWithUndo(
      { ...template, footerItems: footerItems.toSpliced(index, 1) },
      'Footer item removed'
    );
  }

  return (
    <>
      {isMiniatureVisible && (
        <View style={styles.miniature}>
          <HeaderFooterMiniature template={template} />
        </View>
      )}
      <ScreenScrollView>
        <GroupHeading title="Header" />
        <Card>
          <TextField
            label="Title"
            placeholder={getDraftName(template)}
            value={header.title}
            errorMessage={errors['header.title']}
            onChangeText={(title) => session.updateHeader({ title })}
          />
          <TextField
            label="Subtitle"
            placeholder="Company, address or phone"
            value={header.subtitle}
            errorMessage={errors['header.subtitle']}
            onChangeText={(subtitle) => session.updateHeader({ subtitle })}
          />
          <LogoPicker session={session} />
          <AccentColorPicker
            selectedColor={template.accentColor}
            onChange={(accentColor) => session.updateSettings({ accentColor })}
          />
        </Card>
        <GroupHeading title="Footer" />
        {footerItems.map((item, index) => (
          <FooterItemEditor
            key={`${index}/${footerItems.length}`}
            item={item}
            itemNumber={index + 1}
            errorMessage={errors[`footerItems.${index}.text`]}
            onChange={(changedItem) =>
              session.updateSettings({ footerItems: footerItems.with(index, changedItem) })
            }
            onRemove={() => removeFooterItem(index)}
          />
        ))}
        {footerItems.length < LIMITS.footerItemCount && (
          <Button variant="tonal" icon="add" label="Add footer item" onPress={addFooterItem} />
        )}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The content scrolls under the miniature as it does under a bar.
  miniature: {
    zIndex: 1,
    marginTop: BAR_OVERLAP + SPACING.md,
    marginBottom: -BAR_OVERLAP,
    marginHorizontal: SPACING.md,
  },
});
