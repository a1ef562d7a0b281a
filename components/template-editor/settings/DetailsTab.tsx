import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, RowCard } from '@/components/ui/Card';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { findSettingErrors } from '@/lib/domain/editor/templateDraft';
import type { EditorSession } from '@/store/editorSession';

import { MoreOptions } from '../controls/MoreOptions';
import { useTemplateSelector } from '../useTemplateSelector';
import { IconPicker } from './IconPicker';
import { TitleFieldPicker } from './TitleFieldPicker';

export function DetailsTab({ session }: { session: EditorSession }): ReactElement {
  const template = useTemplateSelector(session, (current) => current);
  const wasSubmitted = useSelector(session.formApi.store, (state) => state.submissionAttempts > 0);
  const { name, description, numberPrefix, titleFieldId, version } = template;
  const errors = findSettingErrors(template);
  const isNumbered = numberPrefix !== undefined;
  return (
    <ScreenScrollView>
      <Card>
        <TextField
          isRequired
          label="Template name"
          value={name}
          errorMessage={name !== '' || wasSubmitted ? errors.name : undefined}
          autoFocus={name === ''}
          onChangeText={(text) => session.updateSettings({ name: text })}
        />
        <TextField
          multiline
          label="Description"
          placeholder="What this form is for"
          value={description}
          errorMessage={errors.description}
          onChangeText={(text) => session.updateSettings({ description: text })}
        />
        <IconPicker session={session} />
      </Card>
      <MoreOptions
        summary="Form titles and numbers"
        isInitiallyExpanded={isNumbered || titleFieldId !== undefined}
        hasError={Boolean(errors.numberPrefix)}
      >
        <Card>
          <TitleFieldPicker session={session} />
        </Card>
        <RowCard>
          <SwitchRow
            title="Number each form"
            subtitle={`${numberPrefix ?? ''}0001, ${numberPrefix ?? ''}0002 and so on`}
            isOn={isNumbered}
            onChange={(isOn) => session.updateSettings({ numberPrefix: isOn ? '' : undefined })}
          />
          {isNumbered && (
            <View style={styles.prefix}>
              <TextField
                label="Number prefix"
                placeholder="WO-"
                value={numberPrefix}
                errorMessage={errors.numberPrefix}
                autoCapitalize="characters"
                autoCorrect={false}
                onChangeText={(text) => session.updateSettings({ numberPrefix: text })}
              />
            </View>
          )}
        </RowCard>
      </MoreOptions>
      {version > 0 && (
        <Text variant="caption" color="mutedText" align="center">
          {`Version ${version}. Changes apply to new forms only.`}
        </Text>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ prefix: { padding: SPACING.lg } });
