import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldSummary } from '@/components/template-editor/outline/FieldSummary';
import { SectionSummary } from '@/components/template-editor/outline/SectionSummary';
import { Banner } from '@/components/ui/Banner';
import { CardSegment } from '@/components/ui/Card';
import { ScreenList } from '@/components/ui/ScreenList';
import { SPACING } from '@/constants/layout';
import { listOutlineItems, type OutlineItem } from '@/lib/domain/editor/outline';
import { indexSources } from '@/lib/domain/template/references';
import type { Template } from '@/lib/domain/template/template';

/** The sections and fields of a template, read-only. */
export function TemplateOutline({ template }: { template: Template }): ReactElement {
  const sources = indexSources(template.sections);

  function renderItem({ item }: { item: OutlineItem }): ReactElement {
    const { section, sectionIndex } = item;
    if (item.type === 'field') {
      return (
        <CardSegment isFirst={false} isLast={item.field === section.fields.at(-1)}>
          <FieldSummary field={item.field} scope={{ sectionId: section.id, sources }} />
        </CardSegment>
      );
    }
    return (
      <View style={styles.sectionStart}>
        <CardSegment isFirst isLast={section.fields.length === 0}>
          <SectionSummary section={section} sectionIndex={sectionIndex} sources={sources} />
        </CardSegment>
      </View>
    );
  }

  return (
    <ScreenList
      tabIndex={0}
      data={listOutlineItems(template.sections).filter(({ type }) => type !== 'sectionEnd')}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        <Banner
          tone="template"
          icon={`${template.icon}-outline`}
          title={template.description || template.name}
          message="Use it as it is, or copy it to make it your own."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ sectionStart: { paddingTop: SPACING.md } });
