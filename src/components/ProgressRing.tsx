import type {PropsWithChildren, ReactNode} from 'react';
import {CircularProgress} from 'react-native-circular-progress';
import {useTheme} from '../contexts/ThemeContext';

interface Props {
  size: number;
  thickness: number;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressRing({
  size,
  thickness,
  progress,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const {colors} = useTheme();
  return (
    <CircularProgress
      size={size}
      width={thickness}
      fill={progress * 100}
      rotation={0}
      lineCap="round"
      tintColor={colors.ring}
      backgroundColor={colors.timesCard}
      childrenContainerStyle={{backgroundColor: colors.surface}}>
      {() => children}
    </CircularProgress>
  );
}
