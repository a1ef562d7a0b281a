import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '@/components/app/useQuery';
import { FORM_STATUSES } from '@/components/form-common/FormStatusChips';
import { Chip } from '@/components/ui/Chip';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SearchBox } from '@/components/ui/SearchBox';
import { SPACING } from '@/constants/layout';
import { countFormsByStatus, type FormFilter } from '@/lib/database/formSummaryRepository';
import type { ServiceContext } from '@/lib/services/context';

const STATUS_FILTERS = [undefined, 'draft', 'complete'] as const;

type FormFiltersProps = { filter: FormFilter; onChange: (filter: FormFilter) => void };

export function FormFilters({ filter, onChange }: FormFiltersProps): ReactElement {
  const { searchText = '' } = filter;
  const { data: counts } = useLiveQuery(
    useCallback(
      ({ database }: ServiceContext) =>
        database.read((connection) => countFormsByStatus(connection, { searchText })),
      [searchText]
    )
  );
  return (
    <View style={styles.filters}>
      <SearchBox
        label="Search forms"
        value={searchText}
        onChange={(text) => onChange({ ...filter, searchText: text })}
      />
      <View role="radiogroup" aria-label="Status" style={layoutStyles.wrap}>
        {STATUS_FILTERS.map((status) => (
          <Chip
            key={status ?? 'all'}
            role="radio"
            label={status ? FORM_STATUSES[status].label : 'All'}
            count={counts && (status ? counts[status] : counts.draft + counts.complete)}
            isSelected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: SPACING.md, paddingBottom: SPACING.md } });
