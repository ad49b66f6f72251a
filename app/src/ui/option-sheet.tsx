import { useState, type ReactNode } from 'react';
import type { Option } from './chip';
import { Icon } from './icon';
import { Input } from './input';
import { Stack } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { Hint } from './text';

const MIN_SEARCHABLE_COUNT = 10;

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selected: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** An exact match of a label, or of a value such as a state's code, comes first. */
function searchOptions<Value>(options: Option<Value>[], searchText: string): Option<Value>[] {
  const text = searchText.trim().toLowerCase();
  const exactMatches = options.filter(
    ({ value, label }) => String(value).toLowerCase() === text || label.toLowerCase() === text,
  );
  return [...new Set([...exactMatches, ...options.filter(({ label }) => label.toLowerCase().includes(text))])];
}

export function OptionSheet<Value>({
  title,
  options,
  selected,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = searchOptions(options, searchText);

  function chooseOption(option: Option<Value> | undefined): void {
    if (!option) return;
    onSelect(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <Input
          aria-label="Search"
          placeholder="Search"
          autoFocus
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={() => chooseOption(matches[0])}
        />
      )}
      {matches.length === 0 && <Hint>Nothing matches that search.</Hint>}
      <Stack gap={0} role="radiogroup" aria-label={title}>
        {matches.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === selected}
            label={option.label}
            accessory={option.value === selected && <Icon name="check" color="accent" />}
            onPress={() => chooseOption(option)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
