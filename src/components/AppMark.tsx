import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon from '../assets/icons/app-icon.svg';

export function AppMark({size}: {size: number}): ReactNode {
  return (
    <View aria-hidden style={[styles.mark, {borderRadius: size / 4}]}>
      <AppIcon width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({mark: {overflow: 'hidden'}});
