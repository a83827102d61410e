import * as notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppState, Linking, Platform, Share} from 'react-native';
import blobUtil from 'react-native-blob-util';
import compassHeading from 'react-native-compass-heading';
import geolocation from 'react-native-geolocation-service';
import hapticFeedback from 'react-native-haptic-feedback';
import permissions from 'react-native-permissions';
import * as trackPlayer from 'react-native-track-player';
import {WebView} from 'react-native-webview';
import type {ContentAddress, Services} from '../../types/services';
import {createAudioEngine} from './audio';
import {createClock} from './clock';
import {createCompass} from './compass';
import {createFiles} from './files';
import {createHaptics} from './haptics';
import {createLinks} from './links';
import {createLocator} from './locator';
import {createNotifier, REMINDER_CHANNEL} from './notifier';
import {createPdfPageLocator} from './pdfPage';
import {createPermissions} from './permissions';
import {ImageView} from './views/ImageView';
import {MapView} from './views/MapView';
import {createPdfView} from './views/PdfView';
import {VideoView} from './views/VideoView';

export function createPhoneServices(content: ContentAddress): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    content,
    storage: AsyncStorage,
    clock: createClock(AppState),
    permissions: createPermissions(permissions, platform, () =>
      notifee.default.isChannelBlocked(REMINDER_CHANNEL),
    ),
    locator: createLocator(geolocation),
    compass: createCompass(compassHeading),
    notifier: createNotifier(notifee),
    audio: createAudioEngine(trackPlayer, platform),
    files: createFiles(blobUtil, platform),
    haptics: createHaptics(hapticFeedback),
    links: createLinks(Linking, Share, platform),
    views: {
      ImageView,
      VideoView,
      MapView,
      PdfView: createPdfView(WebView, createPdfPageLocator(blobUtil, platform)),
    },
  };
}
