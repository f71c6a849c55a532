import { useBrowserBack, useWarnBeforeUnload } from '@/device/system/leave-guard';
import { unsavedSheets } from '@/ui/forms/unsaved-sheets';

/** Asks before a sheet's typed text is lost to the browser's Back or to a closing tab. */
export function SheetGuard() {
  const close = unsavedSheets.useValue().at(-1);
  useWarnBeforeUnload(close !== undefined);
  useBrowserBack(close !== undefined, () => close?.());
  return null;
}
