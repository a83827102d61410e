import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../Chips';

interface Props {
  label: string;
  groups: string[];
  /** Undefined for all. */
  selected?: string;
  onSelect(group?: string): void;
}

export function FilterChips({groups, selected, ...rest}: Props): ReactNode {
  const {t} = useTranslation();
  const options = [
    {value: undefined, label: t('common.all')},
    ...groups.map(group => ({value: group, label: group})),
  ];
  return (
    groups.length > 1 && (
      <Chips
        arrangement="scroll"
        options={options}
        selected={selected}
        {...rest}
      />
    )
  );
}
