import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, StatusBar} from 'react-native';
import {DialogHost} from '../components/DialogHost';
import {layout} from '../components/Layout';
import {ToastBar} from '../components/ToastBar';
import {useTheme} from '../contexts/ThemeContext';
import {StackNavigator} from './StackNavigator';

export function AppNavigator(): ReactNode {
  const {colors, isDark} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // On Android, the activity makes room for the keyboard.
      enabled={Platform.OS === 'ios'}
      style={[layout.fill, {backgroundColor: colors.background}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <DialogHost>
        <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
          <StackNavigator />
        </NavigationContainer>
        <ToastBar />
      </DialogHost>
    </KeyboardAvoidingView>
  );
}
