import { useState, type ReactElement, type ReactNode } from 'react';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

type MoreOptionsProps = {
  /** Names the settings inside. */
  summary: string;
  isInitiallyExpanded: boolean;
  /** Keeps the settings open, so that their error is visible. */
  hasError: boolean;
  children: ReactNode;
};

export function MoreOptions({
  summary,
  isInitiallyExpanded,
  hasError,
  children,
}: MoreOptionsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <>
      <RowCard>
        <ListRow
          title="More options"
          subtitle={summary}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowCard>
      {isExpanded && children}
    </>
  );
}
