#!/bin/sh
set -eu

# Copied here, not listed among the resources, so that a debug build needs no such file.
cp "$SRCROOT/GoogleService-Info.plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"

"$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$SRCROOT/GoogleService-Info.plist"
