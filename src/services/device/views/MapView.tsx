import {createTileMap} from '../../map/tileMap';

// On Android, react-native-maps is Google's hosted map, so it is not linked.
export const MapView = createTileMap(fileName => `asset:/tiles/${fileName}`);
