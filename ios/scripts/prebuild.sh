#!/bin/bash
# Checks .env.phone, and adds the fonts and web view pages to the app bundle.
# android/app/prebuild.gradle does the same for Android.
set -euo pipefail

cd "$SRCROOT/.."
"$NODE_BINARY" scripts/checkPhoneEnv.js .env.phone "$CONFIGURATION"
"$NODE_BINARY" scripts/buildWebPages.js

resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$resources_directory"
cp -R assets/fonts build/webviews "$resources_directory"
