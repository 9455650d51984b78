#!/bin/sh
# An Xcode build phase. It runs after Info.plist is copied into the app.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the Firebase emulators are served over cleartext HTTP.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  cd "$SRCROOT/.."
  "$NODE_BINARY" --import tsx scripts/checkFirebaseConfig.ts
fi
