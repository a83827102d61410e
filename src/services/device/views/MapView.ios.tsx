import blobUtil from 'react-native-blob-util';
import * as maps from 'react-native-maps';
import {fileUri} from '../files';
import {createMapKitView} from './mapKitView';

export const MapView = createMapKitView(maps, fileName =>
  fileUri(`${blobUtil.fs.dirs.MainBundleDir}/tiles/${fileName}`),
);
