import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { TabBarSpacer } from '@/components/ui/TabBar';
import { Text } from '@/components/ui/Text';
import type { TemplateSummary } from '@/lib/domain/template/template';

import { TemplateGroups } from './TemplateGroups';
import { TemplateRow } from './TemplateRow';

function renderRow(template: TemplateSummary): ReactElement {
  const lockIcon = (
    <View role="img" aria-label="Read-only">
      <Icon name="lock-closed" size={16} color="mutedText" />
    </View>
  );
  return <TemplateRow template={template} trailing={template.isBuiltIn && lockIcon} />;
}

export function TemplateListScreen(): ReactElement {
  return (
    <Screen header={<Header title="Templates" />} footer={<TabBarSpacer />}>
      <TemplateGroups
        renderRow={renderRow}
        emptyContent={
          <Card>
            <Text color="mutedText">Copy a ready-made template or start blank.</Text>
          </Card>
        }
      />
    </Screen>
  );
}
