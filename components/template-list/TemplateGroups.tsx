import type { ReactElement, ReactNode } from 'react';

import { QueryFallback } from '@/components/app/QueryFallback';
import { useLiveQuery } from '@/components/app/useQuery';
import { CardSegment } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ScreenList } from '@/components/ui/ScreenList';
import { listTemplateSummaries } from '@/lib/database/templateRepository';
import type { TemplateSummary } from '@/lib/domain/template/template';
import type { ServiceContext } from '@/lib/services/context';

type GroupItem =
  | { type: 'heading'; key: string }
  | { type: 'empty'; key: string }
  | { type: 'template'; key: string; template: TemplateSummary; isFirst: boolean; isLast: boolean };

type TemplateGroupsProps = {
  renderRow: (template: TemplateSummary) => ReactElement;
  /** Shown under "My templates" while there are none. Without it, the empty group is omitted. */
  emptyContent?: ReactNode;
};

function loadSummaries({ database }: ServiceContext): Promise<TemplateSummary[]> {
  return database.read(listTemplateSummaries);
}

function buildGroup(
  title: string,
  templates: TemplateSummary[],
  isShownWhenEmpty: boolean
): GroupItem[] {
  const heading: GroupItem = { type: 'heading', key: title };
  if (templates.length === 0) {
    return isShownWhenEmpty ? [heading, { type: 'empty', key: 'empty' }] : [];
  }
  return [
    heading,
    ...templates.map((template, index): GroupItem => ({
      type: 'template',
      key: template.id,
      template,
      isFirst: index === 0,
      isLast: index === templates.length - 1,
    })),
  ];
}

/** The user's templates, then the ready-made ones. */
export function TemplateGroups({ renderRow, emptyContent }: TemplateGroupsProps): ReactElement {
  const query = useLiveQuery(loadSummaries);
  if (query.status !== 'ready') return <QueryFallback query={query} />;

  const items = [
    ...buildGroup(
      'My templates',
      query.data.filter(({ isBuiltIn }) => !isBuiltIn),
      emptyContent !== undefined
    ),
    ...buildGroup(
      'Ready-made',
      query.data.filter(({ isBuiltIn }) => isBuiltIn),
      false
    ),
  ];

  function renderItem({ item, index }: { item: GroupItem; index: number }): ReactElement {
    if (item.type === 'heading') {
      return <GroupHeading title={item.key} listPosition={index === 0 ? 'first' : 'later'} />;
    }
    if (item.type === 'empty') return <>{emptyContent}</>;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {renderRow(item.template)}
      </CardSegment>
    );
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
    />
  );
}
