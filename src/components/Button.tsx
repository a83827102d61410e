import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {radii, spacing, type Tone} from '../utils/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {layout} from './Layout';
import {Touchable, type TouchableProps} from './Touchable';

const KINDS = {
  filled: {ground: 'primary', ink: 'onPrimary'},
  tinted: {ground: 'tint', ink: 'primary'},
  danger: {ground: 'error', ink: 'onPrimary'},
} satisfies Record<string, {ground: Tone; ink: Tone}>;

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'filled',
  isBusy,
  style,
  onPress,
  ...rest
}: Props): ReactNode {
  const {colors} = useTheme();
  const {ground, ink} = KINDS[kind];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, {backgroundColor: colors[ground]}, style]}
      {...rest}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={ink} />
      )}
      <AppText variant="subtitle" tone={ink} centred style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
