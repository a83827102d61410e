import type {ReactNode} from 'react';
import {AppCard} from '../components/library/AppCard';
import {FeedScreen} from '../components/library/FeedScreen';

export function AppsScreen(): ReactNode {
  return (
    <FeedScreen kind="apps" section="Apps">
      {app => <AppCard app={app} />}
    </FeedScreen>
  );
}
