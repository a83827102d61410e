import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {Column} from '../components/Layout';
import {List} from '../components/List';
import {Screen} from '../components/Screen';
import {SectionTitle} from '../components/SectionTitle';
import {CounterPanel} from '../components/tasbih/CounterPanel';
import {SessionCard} from '../components/tasbih/SessionCard';
import {useCore} from '../contexts/CoreContext';
import {useStore} from '../contexts/storeContext';
import {sortBy} from '../model/lists';

export function TasbihScreen(): ReactNode {
  const {t} = useTranslation();
  const sessions = useStore(useCore().personal.sessions);
  return (
    <Screen title={t('section.Tasbih')}>
      <List
        items={sortBy(sessions, ({createdAt}) => -createdAt)}
        keyOf={({id}) => id}
        ListEmptyComponent={
          <AppText variant="detail" tone="muted">
            {t('tasbih.noSessions')}
          </AppText>
        }
        header={
          <Column gap="lg">
            <CounterPanel />
            <SectionTitle title={t('tasbih.sessions')} />
          </Column>
        }>
        {session => <SessionCard session={session} />}
      </List>
    </Screen>
  );
}
