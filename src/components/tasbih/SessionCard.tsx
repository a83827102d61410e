import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCore} from '../../contexts/CoreContext';
import {useAttempt} from '../../hooks/useAttempt';
import {usePastDayText} from '../../hooks/useDateText';
import type {TasbihSession} from '../../model/tasbih';
import {DeleteDialog} from '../AppDialog';
import {IconButton} from '../IconButton';
import {layout} from '../Layout';
import {RowCard} from '../RowCard';
import {LabelDialog} from './LabelDialog';

export function SessionCard({session}: {session: TasbihSession}): ReactNode {
  const {t} = useTranslation();
  const {tasbih, personal} = useCore();
  const attempt = useAttempt();
  const pastDay = usePastDayText();
  const [asking, setAsking] = useState<'edit' | 'delete'>();
  const close = (): void => setAsking(undefined);
  const name = `${session.label} – ${session.count}`;
  return (
    <>
      <RowCard
        title={name}
        detail={t('tasbih.sessionDetail', {
          target: session.target,
          when: pastDay(session.createdAt),
        })}
        trailing={
          <View style={layout.row}>
            <IconButton
              kind="plain"
              tone="muted"
              icon="pencil-outline"
              label={t('common.editNamed', {name})}
              onPress={() => setAsking('edit')}
            />
            <IconButton
              kind="plain"
              tone="muted"
              icon="trash-can-outline"
              label={t('common.deleteNamed', {name})}
              onPress={() => setAsking('delete')}
            />
          </View>
        }
      />
      {asking === 'edit' && (
        <LabelDialog
          title={t('tasbih.editTitle')}
          initial={session.label}
          onSave={label => tasbih.rename(session, label)}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <DeleteDialog
          title={t('tasbih.deleteTitle')}
          body={name}
          onConfirm={() => attempt(personal.sessions.remove(session))}
          onClose={close}
        />
      )}
    </>
  );
}
