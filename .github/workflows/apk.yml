name: Android APK

on:
  workflow_dispatch:
  push:
    tags: ['**']

permissions:
  contents: read

jobs:
  apk:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    env:
      EXPO_NO_TELEMETRY: 1
    steps:
      - name: Require the owner's keystore
        env:
          HAS_KEYSTORE: ${{ secrets.ANDROID_KEYSTORE_BASE64 != '' && secrets.ANDROID_KEYSTORE_PASSWORD != '' }}
        run: |
          if [ "$HAS_KEYSTORE" != true ]; then
            echo "::error::Add the two keystore secrets first. See docs/phone.md."
            exit 1
          fi

      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17

      - run: npm ci
      - run: npx expo prebuild --platform android --no-install
      - run: ./gradlew assembleRelease
        working-directory: android

      # Expo's template signs with a public debug key. Signing again replaces that signature.
      - name: Sign
        env:
          KEYSTORE: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
        run: |
          tools=$(find "$ANDROID_HOME/build-tools" -mindepth 1 -maxdepth 1 | sort -V | tail -n 1)
          echo "$tools" >> "$GITHUB_PATH"
          base64 --decode <<< "$KEYSTORE" > "$RUNNER_TEMP/owner.jks"
          "$tools/apksigner" sign --ks "$RUNNER_TEMP/owner.jks" --ks-pass env:PASSWORD \
            --out paperless-billing.apk android/app/build/outputs/apk/release/app-release.apk
          rm "$RUNNER_TEMP/owner.jks"

      - name: Check the signature and the merged manifest
        run: |
          apksigner verify --print-certs paperless-billing.apk > signers.txt
          aapt2 dump permissions paperless-billing.apk > permissions.txt
          aapt2 dump xmltree --file AndroidManifest.xml paperless-billing.apk > manifest.txt
          bash .github/check-apk.sh signers.txt permissions.txt manifest.txt

      - uses: actions/upload-artifact@v4
        with:
          name: paperless-billing-apk
          path: paperless-billing.apk
