import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/app/QueryFallback';
import { useHiddenTabBar } from '@/components/app/useHiddenTabBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { BAR_OVERLAP, Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TabBarSpacer } from '@/components/ui/TabBar';
import { useToastClearance } from '@/components/ui/ToastHost';
import { SIZE, SPACING } from '@/constants/layout';
import type { FormFilter } from '@/lib/database/formSummaryRepository';

import { FormList } from './FormList';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';
import { useFormPages } from './useFormPages';
import { useFormSelection } from './useFormSelection';

function openTemplatePicker(): void {
  router.navigate('/form/new');
}

function NoForms(): ReactElement {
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

export function FormListScreen(): ReactElement {
  const [filter, setFilter] = useState<FormFilter>({});
  const { query, forms, loadNextPage } = useFormPages(filter);
  const selection = useFormSelection();
  const loadedFilter = query.data?.filter;
  const isListShown = forms.length > 0 || Boolean(loadedFilter?.searchText || loadedFilter?.status);
  useHiddenTabBar(isListShown && selection.ids !== null);
  useToastClearance(isListShown ? SIZE.largeButton + SPACING.sm : 0);

  // The selection is cleared so that Delete never includes a form that the filter hides.
  function changeFilter(nextFilter: FormFilter): void {
    setFilter(nextFilter);
    if (selection.ids) selection.select([]);
  }

  if (!isListShown) {
    return (
      <Screen header={<Header title="Forms" />} footer={<TabBarSpacer />}>
        {query.status === 'ready' ? <NoForms /> : <QueryFallback query={query} />}
      </Screen>
    );
  }

  const header = selection.ids ? (
    <SelectionHeader selection={selection} filter={filter} />
  ) : (
    <Header
      title="Forms"
      actions={
        <IconButton
          icon="checkmark-circle-outline"
          label="Select forms"
          onPress={() => selection.select([])}
        />
      }
    />
  );
  const footer = selection.ids ? (
    <SelectionActions selectedIds={selection.ids} onDeleted={selection.exit} />
  ) : (
    <TabBarSpacer />
  );
  return (
    <Screen header={header} footer={footer}>
      <FormList
        forms={forms}
        filter={filter}
        selection={selection}
        onFilterChange={changeFilter}
        onEndReached={loadNextPage}
      />
      {!selection.ids && (
        <Button
          isLarge
          icon="add"
          label="New form"
          style={styles.newFormButton}
          onPress={openTemplatePicker}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  newFormButton: { position: 'absolute', right: SPACING.lg, bottom: BAR_OVERLAP + SPACING.md },
});
