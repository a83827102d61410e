import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCore} from '../../contexts/CoreContext';
import {useAttempt} from '../../hooks/useAttempt';
import type {Reminders} from '../../hooks/useReminders';
import {Hint} from '../Hint';
import {Toolbar} from '../Toolbar';

/** Whatever stands between the user and a reminder on time, kept in sight. */
export function ReminderHints({state}: {state: Reminders}): ReactNode {
  const {t} = useTranslation();
  const {device, scheduler} = useCore();
  const attempt = useAttempt('open');
  const isAnyOn = state.reminders.some(({enabled}) => enabled);
  const obstacles = [
    {
      name: 'blocked',
      applies: state.isBlocked,
      action: 'openSettings',
      fix: () => device.permissions.openSettings('notifications'),
    },
    {
      name: 'failed',
      applies: isAnyOn && state.hasFailed,
      action: 'retry',
      fix: scheduler.renew,
    },
    {
      name: 'mayBeLate',
      applies: isAnyOn && !state.isExact,
      action: 'openSettings',
      fix: () => device.notifier.openExactSettings(),
    },
  ] as const;
  const obstacle = obstacles.find(({applies}) => applies);
  return (
    obstacle && (
      <Toolbar>
        <Hint
          icon="bell-alert-outline"
          message={t(`reminders.${obstacle.name}`)}
          action={{
            label: t(`common.${obstacle.action}`),
            onPress: () => attempt(obstacle.fix()),
          }}
        />
      </Toolbar>
    )
  );
}
