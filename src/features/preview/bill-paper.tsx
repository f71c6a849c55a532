import { Image } from 'expo-image';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { rowText, smallPrint } from '@/documents/text/message';
import type { BillView } from '@/documents/views/bill-view';
import type { Row as Figure } from '@/documents/views/types';
import { PayTo } from '@/features/shared/qr-code';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { Badge } from '@/ui/controls/status';
import { layout, Row, Rule } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

const QR_SIZE = 200;

/** The bill, laid out for the phone's width. `ref` is the paper without its frame, for sharing as an image. */
export function BillPaper({ view, ref }: { view: BillView; ref?: Ref<View> }) {
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.paper}>
        <Contents view={view} />
      </View>
    </View>
  );
}

function Contents({ view }: { view: BillView }) {
  return (
    <>
      {view.declaration && <Text variant="small">{view.declaration}</Text>}
      <Letterhead view={view} />
      {view.against && <Text variant="smallLabel">{view.against}</Text>}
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
              {name} <Text variant="small">{quantityAndRate.replace(' × ', '\u00a0×\u00a0')}</Text>
            </Text>
            {detail && <Text variant="small">{detail}</Text>}
          </View>
          <Text>{gross}</Text>
        </Row>
      ))}
      <Rule />
      <Figures steps={view.summary} sum={view.total} variant="title" />
      {view.breakUp && <SmallLines lines={[view.breakUp.caption, ...view.breakUp.rows.map(rowText)]} />}
      {view.balance && <Figures steps={view.balance.steps} sum={view.balance.due} variant="strong" />}
      {view.tab && (
        <>
          <Rule />
          <Text variant="smallLabel">{view.tab.caption}</Text>
          <Figures steps={view.tab.steps} sum={view.tab.due} variant="strong" />
        </>
      )}
      {view.notes && <Text>{view.notes}</Text>}
      {view.payment && <PayTo payment={view.payment} size={QR_SIZE} />}
      {view.facts.length > 0 && (
        <View>
          <SmallLines lines={smallPrint(view)} />
        </View>
      )}
      {view.signatory && <Signatory {...view.signatory} />}
      {view.footer && (
        <Text variant="small" align="center">
          {view.footer}
        </Text>
      )}
    </>
  );
}

function Letterhead({ view: { logo, seller, title, number, date, stamp } }: { view: BillView }) {
  const stacked = useLargeText();
  return (
    <Row wrap style={layout.top}>
      <View style={stacked ? styles.wholeWidth : styles.seller}>
        {logo && <Picture source={logo} label={t('document.logo')} side="left" />}
        <Text variant="strong" color="primary">
          {seller.name}
        </Text>
        <SmallLines lines={seller.gstin ? [...seller.details, seller.gstin] : seller.details} />
      </View>
      <View style={stacked ? layout.top : styles.reference}>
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

function Figures({ steps, sum, variant }: { steps: Figure[]; sum: Figure; variant: 'title' | 'strong' }) {
  return (
    <View>
      {steps.map(({ label, value }) => (
        <Row key={label}>
          <Text variant="small" style={layout.fill}>
            {label}
          </Text>
          <Text variant="small">{value}</Text>
        </Row>
      ))}
      <Row wrap style={layout.between}>
        <Text variant={variant}>{sum.label}</Text>
        <Text variant={variant}>{sum.value}</Text>
      </Row>
    </View>
  );
}

function Signatory({ signedFor, signature, caption }: NonNullable<BillView['signatory']>) {
  return (
    <View style={layout.end}>
      <Text variant="small" align="right">
        {signedFor}
      </Text>
      {signature && <Picture source={signature} label={t('document.signature')} side="right" />}
      <Text variant="small">{caption}</Text>
    </View>
  );
}

function Picture({ source, label, side }: { source: string; label: string; side: 'left' | 'right' }) {
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit="contain"
      contentPosition={side}
      cachePolicy="none"
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: colors.rule, borderRadius: radius.control, overflow: 'hidden' },
  paper: { gap: space.s, padding: space.m, backgroundColor: colors.white },
  seller: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  wholeWidth: { width: '100%' },
  reference: { alignItems: 'flex-end', maxWidth: '40%' },
  picture: { width: 140, height: 48, marginVertical: space.xs },
});
