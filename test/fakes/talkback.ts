// What TalkBack reads unasked, by the rules of React Native's Android half.
import type { ReactTestInstance } from 'react-test-renderer';

const textOf = (node: ReactTestInstance | string): string =>
  typeof node === 'string' ? node : node.children.map(textOf).join(' ');

function isLive({ type, props }: ReactTestInstance) {
  // No role makes a live region.
  if (String(type) === 'Text') return Boolean(props.accessibilityLiveRegion);
  // Only a View turns `aria-live` into one. Its children are moved out of it, unless it may not be collapsed.
  const asks = props.accessibilityLiveRegion ?? props['aria-live'];
  return (
    String(type) === 'View' && Boolean(asks) && (props.collapsable === false || props.accessible === true)
  );
}

export const liveTexts = (root: ReactTestInstance): string[] => root.findAll(isLive).map(textOf);
