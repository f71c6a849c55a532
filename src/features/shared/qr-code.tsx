import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Payment, Qr } from '@/documents/views/types';
import { layout, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  qr: Qr;
  label: string;
  size: number;
  onError?(): void;
}

export function QrCode({ qr, label, size, onError }: Props) {
  const square = { width: size, height: size };
  if ('image' in qr) {
    return (
      <Image
        source={qr.image}
        accessibilityLabel={label}
        contentFit="contain"
        cachePolicy="none"
        onError={onError}
        style={square}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={label}>
      <Svg {...square} viewBox={`0 0 ${qr.side} ${qr.side}`}>
        <Rect width={qr.side} height={qr.side} fill="white" />
        <Path d={qr.path} fill="black" />
      </Svg>
    </View>
  );
}

/** The QR under its caption, and the UPI ID for those who cannot scan it. */
export function PayTo({ payment: { caption, qr, upiLine }, size }: { payment: Payment; size: number }) {
  const image = qr && 'image' in qr ? qr.image : undefined;
  const [unreadable, setUnreadable] = useState<string | null>(null);
  return (
    <Stack gap="xs" style={layout.centred}>
      {caption && qr && image !== unreadable && (
        <>
          <Text variant="label">{caption}</Text>
          <QrCode qr={qr} label={caption} size={size} onError={() => setUnreadable(image ?? null)} />
        </>
      )}
      {upiLine && (
        <Text variant="small" align="center" selectable>
          {upiLine}
        </Text>
      )}
    </Stack>
  );
}
