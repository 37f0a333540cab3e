import { type FilterField, setHardnessFilter, type StoneFilters, toggleFilterValue } from '@lapidex/domain';
import { selectionAsync } from 'expo-haptics';
import { type Dispatch, type ReactElement, type SetStateAction, useCallback, useDeferredValue } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TextButton } from '@/components/ui/TextButton';
import { formatCount } from '@/utils/format';
import { FILTER_SECTIONS, type FilterSection, getFilterSectionTitle } from './filterSections';
import { HardnessFilter } from './HardnessFilter';
import { HomeTestFilters } from './HomeTestFilters';
import { listActiveFilters } from './listActiveFilters';
import { ValueFilter } from './ValueFilter';

/** The sections that are on screen when the sheet opens. The others follow in a background render. */
const INITIAL_SECTIONS = FILTER_SECTIONS.slice(0, 3);

export type FilterSheetScope = FilterSection | 'all';

interface FilterSheetProps {
  scope: FilterSheetScope;
  filters: StoneFilters;
  resultCount: number;
  onChange: Dispatch<SetStateAction<StoneFilters>>;
  onClose: () => void;
}

/** Every change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({
  scope,
  filters,
  resultCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const sections = useDeferredValue(FILTER_SECTIONS, INITIAL_SECTIONS);
  const changeFilters = useCallback(
    (change: SetStateAction<StoneFilters>) => {
      void selectionAsync();
      onChange(change);
    },
    [onChange],
  );
  const toggleValue = useCallback(
    (field: FilterField, value: string) =>
      changeFilters((currentFilters) => toggleFilterValue(currentFilters, field, value)),
    [changeFilters],
  );

  function renderControl(section: FilterSection): ReactElement {
    if (section === 'homeTests') return <HomeTestFilters filters={filters} onChange={changeFilters} />;
    if (section === 'hardness') {
      return (
        <HardnessFilter
          range={filters.hardness}
          onChange={(change) => changeFilters((currentFilters) => setHardnessFilter(currentFilters, change))}
        />
      );
    }
    return <ValueFilter field={section} selectedValues={filters[section]} onToggle={toggleValue} />;
  }

  function renderTitledControl(section: FilterSection): ReactElement {
    return (
      <View key={section} className="gap-1 border-t border-border-subtle pb-1 pt-4">
        <AppText role="heading" variant="section">
          {getFilterSectionTitle(section)}
        </AppText>
        {renderControl(section)}
      </View>
    );
  }

  return (
    <BottomSheet title={scope === 'all' ? 'Filters' : getFilterSectionTitle(scope)} onClose={onClose}>
      <ScreenScrollView bottomPadding={20}>
        {scope === 'all' ? sections.map(renderTitledControl) : renderControl(scope)}
      </ScreenScrollView>
      <ScreenFooter>
        <View aria-live="polite" className="flex-row items-center gap-5">
          <TextButton
            label="Clear all"
            disabled={listActiveFilters(filters).length === 0}
            onPress={() => changeFilters({})}
          />
          <Button
            label={resultCount > 0 ? `Show ${formatCount(resultCount, 'stone')}` : 'No matches'}
            variant={resultCount > 0 ? 'primary' : 'muted'}
            className="flex-1"
            onPress={onClose}
          />
        </View>
      </ScreenFooter>
    </BottomSheet>
  );
}
