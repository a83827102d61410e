import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactNode} from 'react';
import {useTheme} from '../contexts/ThemeContext';
import type {Tone} from '../utils/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decorative: the control around it carries the spoken name. */
export function Icon({name, size = 22, tone = 'primary'}: Props): ReactNode {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
    />
  );
}
