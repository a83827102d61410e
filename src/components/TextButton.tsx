import type {ReactNode} from 'react';
import type {Tone} from '../utils/theme';
import {AppText} from './AppText';
import {layout} from './Layout';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  label: string;
  tone?: Tone;
}

/** A button that is only its words, beside other text. */
export function TextButton({
  label,
  tone = 'primary',
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Touchable style={[layout.centre, style]} {...rest}>
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}
