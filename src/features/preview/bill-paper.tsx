import { Image } from 'expo-image';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { rowText, smallPrint } from '@/documents/text/message';
import type { BillView } from '@/documents/views/bill-view';
import { PALETTES } from '@/documents/views/palette';
import { referenceOf } from '@/documents/views/reference';
import type { Row as Figure } from '@/documents/views/types';
import { PayTo } from '@/features/shared/qr-code';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { Badge } from '@/ui/controls/status';
import { layout, Row, Rule } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

const QR_SIZE = 200;

/** The bill, laid out for the phone's width, in its colour and with the rules and spacing of its layout. */
export function BillPaper({ view }: { view: BillView }) {
  const { layout: kind, colour } = view.look;
  const { primary } = PALETTES[colour];
  const { buyer, shipTo, breakUp, balance, tab, bank, terms } = view;
  const rule = kind === 'boxed' ? <View style={[styles.boxRule, { backgroundColor: primary }]} /> : <Rule />;
  return (
    <View
      testID="bill-paper"
      style={[styles.paper, styles[kind], kind === 'boxed' && { borderColor: primary }]}
    >
      {view.declaration && <Text variant="small">{view.declaration}</Text>}
      <Letterhead view={view} color={primary} />
      {view.against && <Text variant="smallLabel">{view.against}</Text>}
      {rule}
      <View>
        {view.buyerCaption && <Text variant="small">{view.buyerCaption}</Text>}
        <Words variant="label">{buyer.name}</Words>
        <SmallLines lines={buyer.details} />
      </View>
      {shipTo && <Part label={shipTo.label} lines={shipTo.details} />}
      {rule}
      {view.lines.map(({ name, quantityAndRate, detail, gross }, index) => (
        <Row key={index} style={[layout.top, styles.line]}>
          <View style={layout.fill}>
            <Words>
              {name} <Text variant="small">{quantityAndRate.replace(' × ', '\u00a0×\u00a0')}</Text>
            </Words>
            {detail && <SmallLines lines={[detail]} />}
          </View>
          <Text>{gross}</Text>
        </Row>
      ))}
      {rule}
      <Figures steps={view.summary} sum={view.total} variant="title" color={primary} />
      {breakUp && (
        <View>
          <Text variant="smallLabel">{breakUp.caption}</Text>
          <Steps steps={breakUp.rows} />
        </View>
      )}
      {breakUp && balance && rule}
      {balance && <Figures steps={balance.steps} sum={balance.due} variant="strong" />}
      {tab && (
        <>
          {rule}
          <Text variant="smallLabel">{tab.caption}</Text>
          <Figures steps={tab.steps} sum={tab.due} variant="strong" />
        </>
      )}
      {kind === 'boxed' && rule}
      {view.notes && <Words>{view.notes}</Words>}
      {view.payment && <PayTo payment={view.payment} size={QR_SIZE} />}
      {bank && <Part label={bank.label} lines={bank.rows.map(rowText)} />}
      {view.facts.length > 0 && (
        <View>
          <SmallLines lines={smallPrint(view)} />
        </View>
      )}
      {terms && <Part {...terms} />}
      {view.signatory && <Signatory {...view.signatory} />}
      {view.footer && (
        <Words variant="small" align="center">
          {view.footer}
        </Words>
      )}
    </View>
  );
}

function Letterhead({ view, color }: { view: BillView; color: string }) {
  const { logo, seller, title, stamp } = view;
  const stacked = useLargeText();
  return (
    <>
      <Row wrap style={layout.top}>
        <View style={stacked ? styles.wholeWidth : styles.seller}>
          {logo && <Picture source={logo} label={t('document.logo')} side="left" />}
          <Words variant="strong" style={{ color }}>
            {seller.name}
          </Words>
          <SmallLines lines={seller.gstin ? [...seller.details, seller.gstin] : seller.details} />
        </View>
        <View style={stacked ? layout.top : styles.title}>
          <Text variant="smallLabel" align="right">
            {title}
          </Text>
          {stamp && <Badge tone="bad" label={stamp} />}
        </View>
      </Row>
      <Row wrap style={layout.between}>
        {referenceOf(view).map(({ label, value }) => (
          <Text key={label} variant="small">
            {label} <Text variant="smallLabel">{value}</Text>
          </Text>
        ))}
      </Row>
    </>
  );
}

/** For a line with users' text in it. A browser would lay all of it out from the right if it began with Urdu. */
function Words({ style, ...props }: ComponentProps<typeof Text>) {
  return <Text {...props} style={[styles.fromTheLeft, style]} />;
}

function SmallLines({ lines }: { lines: string[] }) {
  return lines.map((line, index) => (
    <Words key={index} variant="small">
      {line}
    </Words>
  ));
}

function Part({ label, lines }: { label: string; lines: string[] }) {
  return (
    <View>
      <Text variant="smallLabel">{label}</Text>
      <SmallLines lines={lines} />
    </View>
  );
}

function Steps({ steps }: { steps: Figure[] }) {
  return steps.map(({ label, value }) => (
    <Row key={label}>
      <Text variant="small" style={layout.fill}>
        {label}
      </Text>
      <Text variant="small">{value}</Text>
    </Row>
  ));
}

interface FiguresProps {
  steps: Figure[];
  sum: Figure;
  variant: 'title' | 'strong';
  color?: string;
}

function Figures({ steps, sum, variant, color = colors.ink }: FiguresProps) {
  return (
    <View>
      <Steps steps={steps} />
      <Row wrap style={layout.between}>
        {[sum.label, sum.value].map((words) => (
          <Text key={words} variant={variant} style={{ color }}>
            {words}
          </Text>
        ))}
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
  paper: { padding: space.m, borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.white },
  standard: { gap: space.s, borderRadius: radius.control },
  boxed: { gap: space.s },
  compact: { gap: space.xs, borderRadius: radius.control },
  boxRule: { height: 1, marginHorizontal: -space.m },
  line: { overflow: 'hidden' },
  fromTheLeft: { writingDirection: 'ltr' },
  seller: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  wholeWidth: { width: '100%' },
  title: { alignItems: 'flex-end', maxWidth: '40%' },
  picture: { width: 140, height: 48, marginVertical: space.xs },
});
