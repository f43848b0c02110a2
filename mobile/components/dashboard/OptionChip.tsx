import { useState, type ReactElement } from 'react';
import { FilterChip, OptionSheet, type SheetOption } from '@/components/ui';

interface OptionChipProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** Shows the selected option and opens a sheet with the others. */
export function OptionChip<Value>(props: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find((option) => option.value === props.value)?.label ?? props.title;

  return (
    <>
      <FilterChip title={props.title} valueLabel={label} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
