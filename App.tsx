import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {BookmarksProvider} from './src/contexts/BookmarksContext';
import {CoreProvider} from './src/contexts/CoreContext';
import {PlayerProvider} from './src/contexts/PlayerContext';
import {SettingsProvider} from './src/contexts/SettingsContext';
import {ThemeProvider} from './src/contexts/ThemeContext';
import {ToastProvider} from './src/contexts/ToastContext';
import {AppNavigator} from './src/navigation/AppNavigator';
import type {Services} from './src/types/services';

export default function App({services}: {services: Services}): ReactNode {
  return (
    <GestureHandlerRootView>
      <CoreProvider services={services}>
        <SettingsProvider>
          <BookmarksProvider>
            <PlayerProvider>
              <ToastProvider>
                <ThemeProvider>
                  <AppNavigator />
                </ThemeProvider>
              </ToastProvider>
            </PlayerProvider>
          </BookmarksProvider>
        </SettingsProvider>
      </CoreProvider>
    </GestureHandlerRootView>
  );
}
