import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {themed, useTheme} from '../contexts/ThemeContext';
import {radii, spacing} from '../utils/theme';
import {typeAt} from '../utils/typography';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Layout';

const MAX_QUERY_LENGTH = 1000;

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {colors, scale} = useTheme();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const {fontFamily, fontSize} = typeAt('body', scale);
  return (
    <Row style={[styles.field, isFocused && styles.focused]}>
      <Icon name="magnify" tone="body" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.body}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        allowFontScaling={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={[styles.input, {fontFamily, fontSize}]}
      />
      {value !== '' && (
        <IconButton
          kind="plain"
          icon="close"
          tone="body"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    field: {
      paddingLeft: 12,
      paddingRight: spacing.xs,
      borderRadius: radii.lg,
      borderWidth: 2,
      borderColor: colors.control,
      backgroundColor: colors.control,
    },
    focused: {borderColor: colors.ring},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      color: colors.title,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  }),
);
