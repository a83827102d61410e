import {useMemo, useState} from 'react';

interface Filter<T> {
  chips: {groups: string[]; selected?: string; onSelect(group?: string): void};
  narrow(items: T[]): T[];
}

/** Narrows a list to one value of a field. A value that is withdrawn lets go. */
export function useFilter<T extends Record<F, string>, F extends string>(
  items: T[] | undefined,
  field: F,
): Filter<T> {
  const [wanted, onSelect] = useState<string>();
  const groups = useMemo(
    (): string[] =>
      [...new Set(items?.map(item => item[field]))].filter(Boolean),
    [items, field],
  );
  const selected = groups.find(group => group === wanted);
  return {
    chips: {groups, selected, onSelect},
    narrow: list =>
      selected ? list.filter(item => item[field] === selected) : list,
  };
}
