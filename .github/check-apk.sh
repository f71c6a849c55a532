#!/usr/bin/env bash
# Usage: check-apk.sh SIGNERS PERMISSIONS MANIFEST, which hold what apksigner and aapt2 print about an APK.
set -euo pipefail

fail() {
  echo "::error::$1"
  exit 1
}

grep -q 'certificate DN:' "$1" || fail 'It is not signed.'
if grep -q 'CN=Android Debug' "$1"; then fail 'It is signed with the debug key.'; fi

# AndroidX gives each app a permission of its own, which keeps other apps away from its receivers.
sed -n "s/^uses-permission[^:]*: name='\([^']*\)'.*/\1/p" "$2" |
  sed '/\.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION$/d' | sort -u |
  diff <(sort "$(dirname "$0")/apk-permissions.txt") - ||
  fail 'Its permissions are not those in .github/apk-permissions.txt.'

grep -Eq 'allowBackup.*=(false|\(type 0x12\)0x0)$' "$3" || fail 'Cloud backup is on.'
