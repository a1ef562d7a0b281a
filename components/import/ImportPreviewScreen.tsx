import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { useAction } from '@/components/app/useAction';
import { FIELD_TYPES } from '@/components/fields/fieldTypes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CardSegment, RowCard } from '@/components/ui/Card';
import { ActionBar } from '@/components/ui/FloatingBar';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { playHaptic } from '@/components/ui/haptics';
import { Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Tone } from '@/constants/colors';
import { commitImport, type ImportPreview, type ImportResult } from '@/lib/services/importFile';
import { showToast } from '@/store/toastStore';

import { FileOverviewCard } from './FileOverviewCard';
import { buildPreviewItems, type PreviewItem } from './previewItems';

function PreviewRow({ item, tone }: { item: PreviewItem; tone: Tone }): ReactElement {
  if (item.type === 'heading') return <GroupHeading title={item.title} listPosition="later" />;
  const { label, type } = item.field;
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <ListRow title={label} subtitle={item.detail} icon={FIELD_TYPES[type].icon} tone={tone} />
    </CardSegment>
  );
}

function openImportResult({ kind, id }: ImportResult): void {
  if (kind === 'form') router.replace(`/form/${id}`);
  else router.dismissTo('/templates');
}

export function ImportPreviewScreen({ preview }: { preview: ImportPreview }): ReactElement {
  const context = useServices();
  const navigation = useNavigation();
  const { bundle, isCopy, isTemplateMissing } = preview;
  const isForm = bundle.kind === 'form';
  const [shouldAddTemplate, setShouldAddTemplate] = useState(false);
  const importFile = useAction('importFile', async () => {
    const result = await commitImport(context, preview, { shouldAddTemplate });
    playHaptic('success');
    showToast({ message: isForm ? 'Form imported' : 'Template imported' });
    if (navigation.isFocused()) openImportResult(result);
  });

  return (
    <Screen
      header={<Header title="Import" onBack={goBack} />}
      footer={
        <ActionBar>
          <Button
            label="Cancel"
            variant="neutral"
            isFlexible
            isDisabled={importFile.isRunning}
            onPress={goBack}
          />
          <Button
            label="Import"
            icon="download-outline"
            isFlexible
            isBusy={importFile.isRunning}
            onPress={importFile.run}
          />
        </ActionBar>
      }
    >
      <ScreenList
        data={buildPreviewItems(bundle, context.locale)}
        renderItem={({ item }) => <PreviewRow item={item} tone={isForm ? 'accent' : 'template'} />}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponentStyle={layoutStyles.cardStack}
        ListHeaderComponent={
          <>
            {isCopy && (
              <Banner
                tone="accent"
                icon="copy-outline"
                title={`You already have this ${bundle.kind}`}
                message="Import adds a copy. Yours stays as it is."
              />
            )}
            <FileOverviewCard bundle={bundle} />
            {isTemplateMissing && (
              <RowCard>
                <SwitchRow
                  title="Add its template to My templates"
                  subtitle="To fill in more forms like this one."
                  isOn={shouldAddTemplate}
                  onChange={setShouldAddTemplate}
                />
              </RowCard>
            )}
          </>
        }
      />
    </Screen>
  );
}
