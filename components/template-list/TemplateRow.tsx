import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { TemplateSummary } from '@/lib/domain/template/template';
import { formatCount, joinParts } from '@/lib/domain/text';

type TemplateRowProps = { template: TemplateSummary } & Pick<
  ComponentProps<typeof ListRow>,
  'trailing' | 'trailingIcon' | 'action' | 'onPress'
>;

export function TemplateRow({ template, ...rowProps }: TemplateRowProps): ReactElement {
  const { name, icon, description, isBuiltIn, sectionCount, fieldCount } = template;
  const subtitle = isBuiltIn
    ? description
    : joinParts([formatCount(sectionCount, 'section'), formatCount(fieldCount, 'field')]);
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      icon={`${icon}-outline`}
      tone="template"
      {...rowProps}
    />
  );
}
