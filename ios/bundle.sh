#!/bin/sh
# Xcode's "Bundle React Native code and images" phase.
set -e
cd "$PROJECT_DIR/.."

if [ "$CONFIGURATION" = Debug ]; then
  export ENTRY_FILE=dev/phone.js
else
  "$NODE_BINARY" --import tsx scripts/checkStoreBuild.ts
  # Keeps debugging information out of the bytecode, as on Android.
  export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

# Paper makes Metro copy the icon font, which its own pod already links.
find "$CONFIGURATION_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH" -path '*.app/assets/*.ttf' -delete
