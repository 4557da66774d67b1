#!/bin/sh
status=0

fail() {
  echo "error: $1 See docs/phone-builds.md." >&2
  status=1
}

echo "$PATLI_API_HOST" | grep -Eqx '[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+(:[0-9]+)?' ||
  fail 'Set PATLI_API_HOST to a host such as api.example.com, with no https:// and no path.'

[ -n "$PATLI_MAPS_API_KEY" ] || fail 'Set PATLI_MAPS_API_KEY.'

[ -f "$SRCROOT/GoogleService-Info.plist" ] || fail "Put Firebase's GoogleService-Info.plist in ios."

if [ -n "$PATLI_GOOGLE_WEB_CLIENT_ID$PATLI_GOOGLE_IOS_CLIENT_ID" ]; then
  # Google's SDK ends the app at sign-in when this scheme is not registered.
  scheme="com.googleusercontent.apps.${PATLI_GOOGLE_IOS_CLIENT_ID%%.*}"
  if [ -z "$PATLI_GOOGLE_WEB_CLIENT_ID" ] || [ -z "$PATLI_GOOGLE_IOS_CLIENT_ID" ]; then
    fail 'Set both PATLI_GOOGLE_WEB_CLIENT_ID and PATLI_GOOGLE_IOS_CLIENT_ID, or neither.'
  elif [ "$PATLI_GOOGLE_IOS_URL_SCHEME" != "$scheme" ]; then
    fail "Set PATLI_GOOGLE_IOS_URL_SCHEME to $scheme."
  fi
fi

exit $status
