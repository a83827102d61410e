import type {ReactNode} from 'react';
import {ActivityCard} from '../components/library/ActivityCard';
import {FeedScreen} from '../components/library/FeedScreen';

export function ActivitiesScreen(): ReactNode {
  return (
    <FeedScreen kind="activities" section="Activities" cellWidth={280}>
      {activity => <ActivityCard activity={activity} />}
    </FeedScreen>
  );
}
