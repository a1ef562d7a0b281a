import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useImportPicker } from '@/components/import/useImportPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabBarSpacer } from '@/components/ui/TabBar';
import { Text } from '@/components/ui/Text';
import type { TemplateSummary } from '@/lib/domain/template/template';

import { TemplateGroups } from './TemplateGroups';
import { TemplateMenu } from './TemplateMenu';
import { TemplateRow } from './TemplateRow';

function openBlankTemplate(): void {
  router.navigate('/template/new');
}

function renderRow(template: TemplateSummary): ReactElement {
  const { id, isBuiltIn } = template;
  const lockIcon = (
    <View role="img" aria-label="Read-only">
      <Icon name="lock-closed" size={16} color="mutedText" />
    </View>
  );
  return (
    <TemplateRow
      template={template}
      trailing={isBuiltIn && lockIcon}
      action={<TemplateMenu key={id} template={template} />}
      onPress={() => router.navigate(isBuiltIn ? `/template/${id}` : `/template/${id}/edit`)}
    />
  );
}

export function TemplateListScreen(): ReactElement {
  const importFile = useImportPicker();
  const actions = (
    <>
      <IconButton icon="download-outline" label="Import from file" onPress={importFile.run} />
      <IconButton icon="add" label="New blank" onPress={openBlankTemplate} />
    </>
  );
  return (
    <Screen header={<Header title="Templates" actions={actions} />} footer={<TabBarSpacer />}>
      <TemplateGroups
        renderRow={renderRow}
        emptyContent={
          <Card>
            <Text color="mutedText">Copy a ready-made template or start blank.</Text>
            <Button variant="tonal" icon="add" label="Start blank" onPress={openBlankTemplate} />
          </Card>
        }
      />
    </Screen>
  );
}
