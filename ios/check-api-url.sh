#!/bin/sh
# An Xcode build phase. The app sends its session token to KITWARDEN_API_URL, so
# only a Debug build may use plain HTTP.

case "$CONFIGURATION:$KITWARDEN_API_URL" in
  Debug:http://?* | "$CONFIGURATION":https://?*) ;;
  *)
    echo "error: KITWARDEN_API_URL must be an https:// URL in a $CONFIGURATION build, but is \"$KITWARDEN_API_URL\". See docs/ios.md." >&2
    exit 1
    ;;
esac
