import { Chip, ChipRow } from '@/components/Chip';

type Props<Value> = {
  values: readonly Value[];
  /** No chip is selected when it is null. */
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
};

/** The row of chips in a list's header that selects one filter. */
export function FilterChips<Value extends string | undefined>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: Props<Value>) {
  return (
    <ChipRow>
      {values.map((value) => (
        <Chip
          key={String(value)}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
