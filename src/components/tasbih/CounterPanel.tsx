import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCore} from '../../contexts/CoreContext';
import {useStore} from '../../contexts/storeContext';
import {useToast} from '../../contexts/ToastContext';
import {useAttempt} from '../../hooks/useAttempt';
import {MAX_COUNT, typedTargetSchema, USUAL_TARGETS} from '../../model/tasbih';
import {Button} from '../Button';
import {Chips} from '../Chips';
import {Column, layout, Row} from '../Layout';
import {PromptDialog} from '../PromptDialog';
import {Beads} from './Beads';
import {LabelDialog} from './LabelDialog';

export function CounterPanel(): ReactNode {
  const {t} = useTranslation();
  const {tasbih, personal} = useCore();
  const toast = useToast();
  const attempt = useAttempt();
  const {count, target} = useStore(personal.counter);
  const [asking, setAsking] = useState<'target' | 'label'>();
  const isCustom = !USUAL_TARGETS.includes(target);
  const close = (): void => setAsking(undefined);

  async function reset(): Promise<void> {
    if (await attempt(tasbih.reset())) {
      toast.set({
        message: t('tasbih.wasReset'),
        onUndo: () => attempt(tasbih.addBack(count)),
      });
    }
  }

  return (
    <Column gap="md">
      <Chips<number | 'custom'>
        label={t('tasbih.target')}
        arrangement="centre"
        options={[
          ...USUAL_TARGETS.map(value => ({value, label: String(value)})),
          {value: 'custom', label: t('tasbih.custom')},
        ]}
        selected={isCustom ? 'custom' : target}
        onSelect={value =>
          value === 'custom'
            ? setAsking('target')
            : attempt(tasbih.setTarget(value))
        }
      />
      <Beads count={count} target={target} />
      <Row wraps>
        <Button
          kind="tinted"
          icon="restore"
          label={t('tasbih.reset')}
          disabled={count === 0}
          onPress={reset}
          style={layout.grow}
        />
        <Button
          icon="content-save-outline"
          label={t('common.save')}
          disabled={count === 0}
          onPress={() => setAsking('label')}
          style={layout.grow}
        />
      </Row>
      {asking === 'label' && (
        <LabelDialog
          title={t('tasbih.saveTitle')}
          onSave={tasbih.save}
          onClose={close}
        />
      )}
      {asking === 'target' && (
        <PromptDialog
          title={t('tasbih.customTitle')}
          label={t('tasbih.target')}
          confirmLabel={t('common.save')}
          inputMode="numeric"
          initial={isCustom ? String(target) : ''}
          schema={typedTargetSchema}
          error={t('common.numberError', {max: MAX_COUNT})}
          onSubmit={value => attempt(tasbih.setTarget(value))}
          onClose={close}
        />
      )}
    </Column>
  );
}
