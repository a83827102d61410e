import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAttempt} from '../../hooks/useAttempt';
import {MAX_LABEL_LENGTH, typedLabelSchema} from '../../model/tasbih';
import {PromptDialog} from '../PromptDialog';

interface Props {
  title: string;
  initial?: string;
  onSave(label: string): Promise<void>;
  onClose(): void;
}

export function LabelDialog({onSave, ...rest}: Props): ReactNode {
  const {t} = useTranslation();
  const attempt = useAttempt();
  return (
    <PromptDialog
      {...rest}
      label={t('tasbih.label')}
      confirmLabel={t('common.save')}
      schema={typedLabelSchema}
      error={t('tasbih.labelError', {max: MAX_LABEL_LENGTH})}
      onSubmit={label => attempt(onSave(label))}
    />
  );
}
