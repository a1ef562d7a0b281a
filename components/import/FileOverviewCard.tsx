import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { FormStatusChips } from '@/components/form-common/FormStatusChips';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { SIZE, SPACING } from '@/constants/layout';
import { formatInstant } from '@/lib/domain/dates';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { listFields, type TemplateIcon } from '@/lib/domain/template/template';
import { formatCount, joinParts } from '@/lib/domain/text';
import type { Bundle, FormBundle, TemplateBundle } from '@/lib/transfer/bundle';

type TitleRowProps = { icon: TemplateIcon; tone: Tone; kindLabel: string; title: string };

function TitleRow({ icon, tone, kindLabel, title }: TitleRowProps): ReactElement {
  return (
    <View style={styles.titleRow}>
      <IconBadge icon={`${icon}-outline`} tone={tone} size={SIZE.largeButton} />
      <View style={layoutStyles.fill}>
        <Text variant="captionBold" color="mutedText">
          {kindLabel}
        </Text>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </View>
    </View>
  );
}

function TemplateOverview({ template, logo }: TemplateBundle): ReactElement {
  const { icon, name, description, sections, footerItems } = template;
  return (
    <Card>
      <TitleRow icon={icon} tone="template" kindLabel="Template" title={name} />
      {description !== '' && <Text>{description}</Text>}
      <Text variant="caption" color="mutedText">
        {joinParts([
          formatCount(sections.length, 'section'),
          formatCount(listFields(template).length, 'field'),
          footerItems.length > 0 && formatCount(footerItems.length, 'footer item'),
          logo && 'Logo',
        ])}
      </Text>
    </Card>
  );
}

function FormOverview({ form }: FormBundle): ReactElement {
  const { locale } = useServices();
  const { missingFields, flaggedFields } = getEvaluation(form);
  const photoCount = form.content.attachments.filter(({ kind }) => kind !== 'signature').length;
  return (
    <Card>
      <TitleRow icon={form.template.icon} tone="accent" kindLabel="Form" title={form.title} />
      <FormStatusChips
        status={form.status}
        missingCount={missingFields.length}
        flaggedCount={flaggedFields.length}
      />
      <Text variant="caption" color="mutedText">
        {joinParts([
          form.template.name,
          formatInstant(form.updatedAt, 'datetime', locale),
          photoCount > 0 && formatCount(photoCount, 'photo'),
        ])}
      </Text>
    </Card>
  );
}

export function FileOverviewCard({ bundle }: { bundle: Bundle }): ReactElement {
  return bundle.kind === 'form' ? <FormOverview {...bundle} /> : <TemplateOverview {...bundle} />;
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
