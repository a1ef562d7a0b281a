import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { deleteFormAfterConfirmation } from '@/components/form-common/deleteFormAfterConfirmation';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SIZE, SPACING } from '@/constants/layout';
import type { FormFilter } from '@/lib/database/formSummaryRepository';
import type { FormSummary } from '@/lib/domain/form/form';

import { FormCard } from './FormCard';
import { FormFilters } from './FormFilters';
import { SwipeToDelete } from './SwipeToDelete';
import type { FormSelection } from './useFormSelection';

type FormListProps = {
  forms: FormSummary[];
  filter: FormFilter;
  selection: FormSelection;
  onFilterChange: (filter: FormFilter) => void;
  onEndReached: () => void;
};

export function FormList({
  forms,
  filter,
  selection,
  onFilterChange,
  onEndReached,
}: FormListProps): ReactElement {
  const context = useServices();
  const remove = useAction('deleteForm', (form: FormSummary) =>
    deleteFormAfterConfirmation(context, form)
  );

  function renderItem({ item: form }: { item: FormSummary }): ReactElement {
    const toggleForm = (): void => selection.toggle(form.id);
    const openForm = (): void => router.navigate(`/form/${form.id}/fill`);
    return (
      <View style={styles.item}>
        <SwipeToDelete isEnabled={!selection.ids} onDelete={() => remove.run(form)}>
          {(isSwiping) => (
            <FormCard
              form={form}
              isSelected={selection.ids?.has(form.id)}
              isDisabled={isSwiping}
              onPress={selection.ids ? toggleForm : openForm}
              onLongPress={toggleForm}
            />
          )}
        </SwipeToDelete>
      </View>
    );
  }

  return (
    <ScreenList
      data={forms}
      renderItem={renderItem}
      keyExtractor={(form) => form.id}
      onEndReached={onEndReached}
      ListHeaderComponent={<FormFilters filter={filter} onChange={onFilterChange} />}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No matching forms"
          message="Try other words or another status."
          action={{ label: 'Show all forms', variant: 'tonal', onPress: () => onFilterChange({}) }}
        />
      }
      ListFooterComponent={<View style={styles.floatingControlClearance} />}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md },
  floatingControlClearance: { height: SIZE.largeButton + SPACING.sm },
});
