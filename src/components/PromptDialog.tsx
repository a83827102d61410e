import {useRef, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import type {z} from 'zod';
import {useTheme} from '../contexts/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {radii} from '../utils/theme';
import {typeAt} from '../utils/typography';
import {AppDialog} from './AppDialog';
import {AppText} from './AppText';
import {Column} from './Layout';

interface Props<T> {
  title: string;
  label: string;
  confirmLabel: string;
  initial?: string;
  inputMode?: 'text' | 'numeric';
  schema: z.ZodType<T, z.ZodTypeDef, string>;
  /** Shown beside the field when the schema refuses what was typed. */
  error: string;
  /** If it gives false, the dialog stays open with what was typed. */
  onSubmit(value: T): Promise<boolean> | void;
  onClose(): void;
}

/** Holds its own text: a portal's props come a beat late, and the cursor would jump. */
function Field({
  initial,
  onType,
  ...rest
}: TextInputProps & {initial: string; onType(text: string): void}): ReactNode {
  const {colors, scale} = useTheme();
  const [value, setValue] = useState(initial);
  return (
    <TextInput
      mode="outlined"
      autoFocus
      selectTextOnFocus
      allowFontScaling={false}
      value={value}
      onChangeText={text => {
        setValue(text);
        onType(text);
      }}
      outlineStyle={styles.outline}
      style={{
        fontSize: typeAt('body', scale).fontSize,
        backgroundColor: colors.card,
      }}
      {...rest}
    />
  );
}

/** A dialog that asks for one value. */
export function PromptDialog<T>({
  label,
  initial = '',
  inputMode,
  schema,
  error,
  onSubmit,
  ...dialog
}: Props<T>): ReactNode {
  const [typed, setTyped] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  const isSubmitting = useRef(false);
  const parsed = schema.safeParse(typed);
  const isRefused = hasTried && !parsed.success;
  useAnnouncement(isRefused ? error : undefined);

  async function submit(): Promise<void> {
    setHasTried(true);
    if (parsed.success && !isSubmitting.current) {
      isSubmitting.current = true;
      if ((await onSubmit(parsed.data)) === false) {
        isSubmitting.current = false;
      } else {
        dialog.onClose();
      }
    }
  }

  return (
    <AppDialog {...dialog} holdsTyping={typed !== initial} onConfirm={submit}>
      <Column gap="xs">
        <AppText variant="label">{label}</AppText>
        <Field
          aria-label={label}
          inputMode={inputMode}
          initial={initial}
          error={isRefused}
          onType={setTyped}
          onSubmitEditing={submit}
        />
        {isRefused && (
          <AppText
            role="alert"
            accessibilityLiveRegion="polite"
            variant="detail"
            tone="error">
            {error}
          </AppText>
        )}
      </Column>
    </AppDialog>
  );
}

const styles = StyleSheet.create({outline: {borderRadius: radii.md}});
