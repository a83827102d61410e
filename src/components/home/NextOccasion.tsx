import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useOccasions} from '../../hooks/useTimetable';
import {OccasionCard} from '../times/OccasionCard';

export function NextOccasion(): ReactNode {
  const navigation = useNavigation();
  const occasion = useOccasions().at(0);
  return (
    occasion && (
      <OccasionCard
        occasion={occasion}
        onPress={() => navigation.navigate('IslamicYear')}
      />
    )
  );
}
