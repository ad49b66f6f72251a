import { ROLE_LABELS, type Role } from '@dental-shifts/domain/roles';
import type { ReactNode } from 'react';
import { Chip, toOptions } from '../../ui/chip';
import { MenuChip } from '../../ui/menu-chip';
import { DISTANCE_OPTIONS } from '../distance/distance-options';

const ROLE_OPTIONS = [{ value: undefined, label: 'All roles' }, ...toOptions(ROLE_LABELS)];

export interface Filters {
  role?: Role;
  maxMiles: number;
  list: 'all' | 'favorites';
}

interface SearchFiltersProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function SearchFilters({ filters, onChange }: SearchFiltersProps): ReactNode {
  const isFavoritesOnly = filters.list === 'favorites';
  return (
    <>
      <MenuChip
        title="Role"
        isActive={filters.role !== undefined}
        options={ROLE_OPTIONS}
        selected={filters.role}
        onSelect={(role) => onChange({ ...filters, role })}
      />
      <MenuChip
        title="Distance"
        isActive
        options={DISTANCE_OPTIONS}
        selected={filters.maxMiles}
        onSelect={(maxMiles) => onChange({ ...filters, maxMiles })}
      />
      <Chip
        role="checkbox"
        aria-checked={isFavoritesOnly}
        icon={isFavoritesOnly ? 'check' : 'heart'}
        label="Favorites"
        isActive={isFavoritesOnly}
        onPress={() => onChange({ ...filters, list: isFavoritesOnly ? 'all' : 'favorites' })}
      />
    </>
  );
}
