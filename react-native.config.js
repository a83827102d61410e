module.exports = {
  dependencies: {
    // On Android it is Google's hosted map, which needs a key and collects data.
    'react-native-maps': {platforms: {android: null}},
  },
};
