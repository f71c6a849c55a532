import type { ViewProps } from 'react-native';

/**
 * The props that make TalkBack read an element when it changes, if it has `aria-live` or the role of an alert or a
 * status. A browser needs no more than those. Android ignores both roles, ignores `aria-live` on a text, and leaves a
 * view that draws nothing out of its tree.
 */
export function liveRegion({ role, 'aria-live': live }: Pick<ViewProps, 'role' | 'aria-live'>) {
  const urgency = live ?? (role === 'alert' ? 'assertive' : role === 'status' ? 'polite' : 'off');
  return urgency === 'off' ? undefined : { accessibilityLiveRegion: urgency, collapsable: false };
}
