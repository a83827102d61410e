import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {themed, useTheme} from '../contexts/ThemeContext';
import {radii, type Tone} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {layout} from './Layout';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  /** The spoken name. */
  label: string;
  kind?: 'square' | 'plain' | 'round';
  tone?: Tone;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  kind = 'square',
  tone = 'title',
  isBusy,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  const ink = kind === 'round' ? 'onPrimary' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[layout.centre, styles[kind], style]}
      {...rest}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <Icon name={icon} size={kind === 'round' ? 32 : 24} tone={ink} />
      )}
    </Touchable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    plain: {borderRadius: radii.md},
    square: {borderRadius: radii.md, backgroundColor: colors.control},
    round: {
      width: 64,
      height: 64,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  }),
);
