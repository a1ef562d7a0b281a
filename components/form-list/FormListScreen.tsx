import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { QueryFallback } from '@/components/app/QueryFallback';
import { useAction } from '@/components/app/useAction';
import { deleteFormAfterConfirmation } from '@/components/form-common/deleteFormAfterConfirmation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { BAR_OVERLAP, Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TabBarSpacer } from '@/components/ui/TabBar';
import { SIZE, SPACING } from '@/constants/layout';
import type { FormFilter } from '@/lib/database/formSummaryRepository';
import type { FormSummary } from '@/lib/domain/form/form';

import { FormCard } from './FormCard';
import { FormFilters } from './FormFilters';
import { SwipeToDelete } from './SwipeToDelete';
import { useFormPages } from './useFormPages';

function openTemplatePicker(): void {
  router.navigate('/form/new');
}

function FormList(): ReactElement {
  const context = useServices();
  const [filter, setFilter] = useState<FormFilter>({});
  const { query, forms, loadNextPage } = useFormPages(filter);
  const remove = useAction('deleteForm', (form: FormSummary) =>
    deleteFormAfterConfirmation(context, form)
  );

  if (query.status !== 'ready') return <QueryFallback query={query} />;
  const { searchText, status } = query.data.filter;
  if (forms.length === 0 && !searchText && !status) {
    return (
      <ScreenScrollView>
        <EmptyState
          title="No forms yet"
          message={'Pick a template, fill it in and get a PDF.\nNo connection needed.'}
          action={{ label: 'Choose a template', icon: 'add', onPress: openTemplatePicker }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ScreenList
        data={forms}
        keyExtractor={(form) => form.id}
        renderItem={({ item: form }) => (
          <View style={styles.item}>
            <SwipeToDelete onDelete={() => remove.run(form)}>
              <FormCard form={form} onPress={() => router.navigate(`/form/${form.id}/fill`)} />
            </SwipeToDelete>
          </View>
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={<FormFilters filter={filter} onChange={setFilter} />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No matching forms"
            message="Try other words or another status."
            action={{ label: 'Show all forms', variant: 'tonal', onPress: () => setFilter({}) }}
          />
        }
        ListFooterComponent={<View style={styles.buttonClearance} />}
      />
      <Button
        isLarge
        icon="add"
        label="New form"
        style={styles.newFormButton}
        onPress={openTemplatePicker}
      />
    </>
  );
}

export function FormListScreen(): ReactElement {
  return (
    <Screen header={<Header title="Forms" />} footer={<TabBarSpacer />}>
      <FormList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md },
  buttonClearance: { height: SIZE.largeButton },
  newFormButton: { position: 'absolute', right: SPACING.lg, bottom: BAR_OVERLAP + SPACING.md },
});
