#!/bin/sh
# Xcode build phase: a release build needs a valid serverUrl in app.json and an entitlement for the same host.
set -e
[ "$CONFIGURATION" = Debug ] && exit 0

expected_host=$("$NODE_BINARY" "$SRCROOT/../scripts/printServerHost.mjs")
if [ "$SIGHTGLASS_SERVER_HOST" != "$expected_host" ]; then
  echo "error: SIGHTGLASS_SERVER_HOST is \"$SIGHTGLASS_SERVER_HOST\", expected \"$expected_host\" from app.json. Run pod install." >&2
  exit 1
fi
