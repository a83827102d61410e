import {useRef, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {TextInput} from 'react-native-paper';
import type {z} from 'zod';
import {useTheme} from '../contexts/ThemeContext';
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
  const {colors, scale} = useTheme();
  const [typed, setTyped] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  const isSubmitting = useRef(false);
  const parsed = schema.safeParse(typed);
  const isRefused = hasTried && !parsed.success;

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
    <AppDialog {...dialog} onConfirm={submit}>
      <Column gap="xs">
        <AppText variant="label">{label}</AppText>
        <TextInput
          mode="outlined"
          aria-label={label}
          autoFocus
          selectTextOnFocus
          allowFontScaling={false}
          inputMode={inputMode}
          // A portal renders a beat late, so a controlled field's cursor would jump.
          defaultValue={initial}
          error={isRefused}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          outlineStyle={styles.outline}
          style={{
            fontSize: typeAt('body', scale).fontSize,
            backgroundColor: colors.card,
          }}
        />
        {isRefused && (
          <AppText role="alert" variant="detail" tone="error">
            {error}
          </AppText>
        )}
      </Column>
    </AppDialog>
  );
}

const styles = StyleSheet.create({outline: {borderRadius: radii.md}});
