import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '@/ui/controls/icon';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** A collapsed section for rarely needed fields. Pass `forceOpen` while a field inside has an error. */
export function Fold({
  label,
  startOpen = false,
  forceOpen = false,
  style,
  children,
}: {
  label: string;
  startOpen?: boolean;
  forceOpen?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const [open, setOpen] = useState(startOpen);
  if (forceOpen && !open) setOpen(true);
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={style}>
        <Row gap="xs">
          <Text variant="label" color="primary" style={layout.shrink}>
            {label}
          </Text>
          <Icon name={open ? 'up' : 'down'} color="primary" size={20} />
        </Row>
      </Touchable>
      {open && children}
    </>
  );
}
