import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BillView } from '@/documents/bill-view';
import { layout, Row, Rule, Stack } from '@/ui/layout';
import { Badge } from '@/ui/status';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

/** The bill, laid out for the phone's width. */
export function BillPaper({ view }: { view: BillView }) {
  return (
    <Stack gap="s" style={styles.paper}>
      {view.declaration && <Text variant="small">{view.declaration}</Text>}
      <Letterhead view={view} />
      <Rule />
      <View>
        <Text variant="label">{view.buyer.name}</Text>
        <SmallLines lines={view.buyer.details} />
      </View>
      <Rule />
      {view.lines.map(({ name, quantityAndRate, detail, gross }, index) => (
        <Row key={index} style={layout.top}>
          <View style={layout.fill}>
            <Text>
              {name} <Text variant="small">{quantityAndRate}</Text>
            </Text>
            {detail && <Text variant="small">{detail}</Text>}
          </View>
          <Text>{gross}</Text>
        </Row>
      ))}
      <Rule />
      <View>
        {view.summary.map(({ label, value }) => (
          <Row key={label}>
            <Text variant="small" style={layout.fill}>
              {label}
            </Text>
            <Text variant="small">{value}</Text>
          </Row>
        ))}
        <Row wrap style={layout.between}>
          <Text variant="title">{view.total.label}</Text>
          <Text variant="title">{view.total.value}</Text>
        </Row>
      </View>
      {view.notes && <Text>{view.notes}</Text>}
      {view.payment && <Payment key={view.payment.qrImage} {...view.payment} />}
      {view.facts.length > 0 && (
        <View>
          <SmallLines
            lines={[view.amountInWords, ...view.facts.map(({ label, value }) => `${label}: ${value}`)]}
          />
        </View>
      )}
      {view.footer && (
        <Text variant="small" align="center">
          {view.footer}
        </Text>
      )}
    </Stack>
  );
}

function Letterhead({ view: { seller, title, number, date, stamp } }: { view: BillView }) {
  return (
    <Row wrap style={layout.top}>
      <View style={styles.seller}>
        <Text variant="strong" color="primary">
          {seller.name}
        </Text>
        <SmallLines lines={seller.gstin ? [...seller.details, seller.gstin] : seller.details} />
      </View>
      <View style={styles.reference}>
        <Text variant="smallLabel" align="right">
          {title}
        </Text>
        <SmallLines lines={[number, date]} />
        {stamp && <Badge tone="bad" label={stamp} />}
      </View>
    </Row>
  );
}

function SmallLines({ lines }: { lines: string[] }) {
  return lines.map((line, index) => (
    <Text key={index} variant="small">
      {line}
    </Text>
  ));
}

function Payment({ caption, qrImage, upiLine }: NonNullable<BillView['payment']>) {
  const [unreadable, setUnreadable] = useState(false);
  return (
    <Stack gap="xs" style={layout.centred}>
      {caption && qrImage && !unreadable && (
        <>
          <Text variant="label">{caption}</Text>
          <Image
            source={qrImage}
            accessibilityLabel={caption}
            contentFit="contain"
            cachePolicy="none"
            onError={() => setUnreadable(true)}
            style={styles.qr}
          />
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

const styles = StyleSheet.create({
  paper: {
    padding: space.m,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.white,
  },
  seller: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  reference: { alignItems: 'flex-end', maxWidth: '40%' },
  qr: { width: 200, height: 200 },
});
