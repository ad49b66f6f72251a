import type { ReactNode } from 'react';
import { Chip, type Option } from './chip';
import type { IconName } from './icon';
import { OptionSheet } from './option-sheet';
import { useDisclosure } from './use-disclosure';

interface MenuChipProps<Value> {
  title: string;
  icon?: IconName;
  isActive?: boolean;
  options: Option<Value>[];
  selected: Value;
  onSelect: (value: Value) => void;
}

/** A chip that shows the selected option, and opens the others in a sheet. */
export function MenuChip<Value>({ icon, isActive, ...menu }: MenuChipProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const label = menu.options.find(({ value }) => value === menu.selected)?.label ?? menu.title;
  return (
    <>
      <Chip
        aria-label={`${menu.title}: ${label}`}
        label={label}
        icon={icon}
        isActive={isActive}
        hasMenu
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...menu} onClose={sheet.close} />}
    </>
  );
}
