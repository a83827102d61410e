import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {ViewProps} from 'react-native';
import {useDateText} from '../../hooks/useDateText';
import type {Activity} from '../../model/content';
import {dateOf} from '../../model/contentOrder';
import {PictureCard} from '../PictureCard';

export function ActivityCard({
  activity,
  style,
}: Pick<ViewProps, 'style'> & {activity: Activity}): ReactNode {
  const navigation = useNavigation();
  const text = useDateText();
  return (
    <PictureCard
      uri={activity.thumbUrl || activity.imageUrls[0]}
      ratio={16 / 9}
      title={activity.title}
      detail={text.date(dateOf(activity.date))}
      onPress={() => navigation.navigate('Activity', {id: activity.id})}
      style={style}
    />
  );
}
