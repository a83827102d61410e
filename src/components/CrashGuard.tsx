import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {Page} from './Page';
import {Screen} from './Screen';

function CrashNotice({onRetry}: {onRetry(): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.appName')} showsPlayer>
      <Page>
        <EmptyState
          icon="alert-circle-outline"
          title={t('state.crashed')}
          body={t('state.crashedBody')}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      </Page>
    </Screen>
  );
}

/** Keeps a crash to its own screen, which still has its back button or the tabs. */
export class CrashGuard extends Component<
  PropsWithChildren,
  {hasCrashed: boolean}
> {
  state = {hasCrashed: false};

  static getDerivedStateFromError(): {hasCrashed: boolean} {
    return {hasCrashed: true};
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashNotice onRetry={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}
