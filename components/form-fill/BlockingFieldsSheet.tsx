import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { FIELD_TYPES } from '@/components/fields/fieldTypes';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeFieldError, describeFieldLocation } from '@/lib/domain/form/describeEvaluation';
import {
  listBlockingFields,
  type EvaluatedField,
  type FormEvaluation,
} from '@/lib/domain/form/evaluation';
import { formatCount, joinParts } from '@/lib/domain/text';

// The sheet is not virtualized, and a form can have thousands of required fields.
const MAX_LISTED_COUNT = 50;

type BlockingFieldsSheetProps = {
  isVisible: boolean;
  evaluation: FormEvaluation;
  onSelect: (field: EvaluatedField) => void;
  onKeepAsDraft: () => void;
  onClose: () => void;
};

function getTitle(fields: EvaluatedField[]): string {
  return fields.some(({ isInvalid }) => isInvalid)
    ? `${formatCount(fields.length, 'item needs', 'items need')} attention`
    : `${formatCount(fields.length, 'required item is', 'required items are')} missing`;
}

/** Lists what prevents Finish. */
export function BlockingFieldsSheet({
  isVisible,
  evaluation,
  onSelect,
  onKeepAsDraft,
  onClose,
}: BlockingFieldsSheetProps): ReactElement {
  const { locale } = useServices();
  const fields = listBlockingFields(evaluation);
  return (
    <Sheet
      isVisible={isVisible}
      title={getTitle(fields)}
      subtitle="Tap one to fill it in."
      onClose={onClose}
    >
      <RowCard>
        {fields.slice(0, MAX_LISTED_COUNT).map((item) => (
          <ListRow
            key={item.key}
            title={item.field.label}
            subtitle={joinParts([
              describeFieldLocation(evaluation, item, locale),
              item.isInvalid && describeFieldError(item, locale),
            ])}
            icon={FIELD_TYPES[item.field.type].icon}
            tone="error"
            trailingIcon="chevron-forward"
            onPress={() => {
              onClose();
              onSelect(item);
            }}
          />
        ))}
      </RowCard>
      {fields.length > MAX_LISTED_COUNT && (
        <Text color="mutedText" align="center">
          and {fields.length - MAX_LISTED_COUNT} more
        </Text>
      )}
      <Button
        variant="neutral"
        label="Keep as draft"
        onPress={() => {
          onClose();
          onKeepAsDraft();
        }}
      />
    </Sheet>
  );
}
