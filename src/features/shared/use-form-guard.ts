import { useWarnBeforeUnload } from '@/device/system/leave-guard';
import { confirmDiscard } from '@/ui/forms/form';
import { useLeaveGuard } from './use-leave-guard';

/** Asks before a form's typed work is lost, to Back or to a closing browser tab. */
export function useFormGuard(dirty: boolean): () => void {
  useWarnBeforeUnload(dirty);
  return useLeaveGuard(dirty, confirmDiscard);
}
