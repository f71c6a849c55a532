// The type checker follows an import to `name.ts`, where Metro may bundle `name.web.ts` or `name.ios.ts`.
// So each twin is held here to the exports of the file that it replaces. twins.test.ts keeps the list whole.

/** `PhoneOnly` names the exports that only tests use, or files that have twins of their own. */
type Twin<Usual, Other extends Omit<Usual, PhoneOnly>, PhoneOnly extends keyof Usual = never> = Other;

export type Twins = [
  Twin<typeof import('@/device/camera/camera'), typeof import('@/device/camera/camera.web')>,
  Twin<typeof import('@/device/camera/qr'), typeof import('@/device/camera/qr.web')>,
  Twin<typeof import('@/device/camera/shrink'), typeof import('@/device/camera/shrink.web'), 'withShrunk'>,
  Twin<
    typeof import('@/device/files/cached-copies'),
    typeof import('@/device/files/cached-copies.web'),
    'clearCacheFolder' | 'PICKED_COPIES' | 'FOLDER_COPIES'
  >,
  Twin<
    typeof import('@/device/files/files'),
    typeof import('@/device/files/files.web'),
    'fillFile' | 'readable'
  >,
  Twin<typeof import('@/device/files/folder'), typeof import('@/device/files/folder.web')>,
  Twin<typeof import('@/device/ocr/ocr'), typeof import('@/device/ocr/ocr.ios')>,
  Twin<typeof import('@/device/ocr/ocr'), typeof import('@/device/ocr/ocr.web')>,
  Twin<typeof import('@/device/ocr/reader-files'), typeof import('@/device/ocr/reader-files.web')>,
  Twin<typeof import('@/device/print/pdf'), typeof import('@/device/print/pdf.web'), 'PRINT_TIMEOUT_MS'>,
  Twin<typeof import('@/device/print/printer'), typeof import('@/device/print/printer.web')>,
  Twin<typeof import('@/device/print/shades'), typeof import('@/device/print/shades.web')>,
  Twin<typeof import('@/device/share/capture'), typeof import('@/device/share/capture.web')>,
  Twin<typeof import('@/device/share/share'), typeof import('@/device/share/share.web')>,
  Twin<typeof import('@/device/sqlite/database'), typeof import('@/device/sqlite/database.web')>,
  Twin<
    typeof import('@/device/system/browser-storage'),
    typeof import('@/device/system/browser-storage.web')
  >,
  Twin<typeof import('@/device/system/font-scale'), typeof import('@/device/system/font-scale.web')>,
  Twin<typeof import('@/device/system/haptics'), typeof import('@/device/system/haptics.web')>,
  Twin<typeof import('@/device/system/language'), typeof import('@/device/system/language.web')>,
  Twin<typeof import('@/device/system/leave-guard'), typeof import('@/device/system/leave-guard.web')>,
  Twin<typeof import('@/device/system/offline'), typeof import('@/device/system/offline.web')>,
  Twin<typeof import('@/device/system/scanner-keys'), typeof import('@/device/system/scanner-keys.web')>,
  Twin<typeof import('@/device/system/screen-lock'), typeof import('@/device/system/screen-lock.web')>,
  Twin<typeof import('@/i18n/catalogues'), typeof import('@/i18n/catalogues.web')>,
  Twin<typeof import('@/ui/controls/line-drawing'), typeof import('@/ui/controls/line-drawing.web')>,
];
