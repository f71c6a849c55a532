import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { NoticeHost } from '@/ui/overlays/notice';
import { UnderOverlays } from '@/ui/overlays/overlay';
import { PortalHost } from '@/ui/overlays/portal';
import { PresentHost } from '@/ui/overlays/present';

/** Gives sheets, dialogs and notices their place above the screens. */
export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <>
      <StatusBar barStyle="dark-content" />
      <PortalHost>
        <UnderOverlays>{children}</UnderOverlays>
        <PresentHost />
      </PortalHost>
      <NoticeHost />
    </>
  );
}
