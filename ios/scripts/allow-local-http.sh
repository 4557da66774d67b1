#!/bin/sh
set -eu

# Metro and the dev server use plain HTTP. Only a debug build's Info.plist gets the exception.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
