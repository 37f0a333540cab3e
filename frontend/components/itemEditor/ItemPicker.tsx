import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StonePickerSheet } from '@/components/catalog/StonePickerSheet';
import { useApplication } from '@/hooks/useApplication';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { CurrencySheet } from './CurrencySheet';
import type { ItemFieldProps } from './itemForm';

export type PickerFieldName = 'stoneId' | 'foundDate' | 'currency';

interface ItemPickerProps extends ItemFieldProps {
  name: PickerFieldName;
  onClose: () => void;
}

/** The modal picker of the field `name`. Inside a scroll view, its first tap would only dismiss the keyboard. */
export function ItemPicker({ control, name, onClose }: ItemPickerProps): ReactElement {
  const { DatePicker } = useApplication().services;
  const now = useCurrentTime();
  const { field } = useController({ control, name, rules: { deps: ['customName', 'cost'] } });

  function selectValue(value: string): void {
    field.onChange(value);
    onClose();
  }

  if (name === 'stoneId') {
    return (
      <StonePickerSheet title="Choose a stone" onSelect={({ id }) => selectValue(id)} onClose={onClose} />
    );
  }
  if (name === 'currency') {
    return <CurrencySheet selectedCode={field.value} onSelect={selectValue} onClose={onClose} />;
  }
  return (
    <DatePicker
      title="Date found"
      initialDate={field.value === null ? now : parseISO(field.value)}
      maximumDate={now}
      onSelect={(date) => selectValue(formatISO(date, { representation: 'date' }))}
      onClose={onClose}
    />
  );
}
