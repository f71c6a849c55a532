import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Balance, BillView, Row } from '@/documents/views/types';
import { QrCode } from '@/features/shared/qr-code';
import { colors } from '@/ui/theme';
import { Grid } from './grid';
import { Art, box, Inline, Labelled, Paper, useRule, Words } from './ink';

/** Everything below the items. A `wide` picture is shrunk more on its way, so its QR is larger. */
export function Closing({ view, wide }: { view: BillView; wide: boolean }) {
  const { layout } = use(Paper);
  const rule = useRule();
  const { taxes } = view.wide;
  const { notes, terms, labels, signatory } = view;
  const boxed = layout === 'boxed';
  const inset = boxed && box.padded;
  const prose = [
    { label: labels.amountInWords, value: view.amountInWords },
    notes && { label: labels.notes, value: notes },
    terms && { label: terms.label, value: terms.lines.join('\n') },
  ];
  return (
    <View style={[boxed ? box.row : box.split, rule('Top', 'Right', 'Bottom', 'Left')]}>
      <View style={[box.fill, styles.column]}>
        <View style={!boxed && styles.spaced}>
          {taxes && <Grid table={taxes} widths={taxes.columns.map((_, index) => (index ? null : 70))} />}
          {prose.map(
            (row) =>
              !!row && (
                <View key={row.label} style={inset}>
                  <Labelled {...row} />
                </View>
              ),
          )}
        </View>
        {(view.payment || view.bank) && (
          <View style={[styles.payment, inset, rule('Top')]}>
            <Paying view={view} size={wide ? 260 : 200} />
          </View>
        )}
      </View>
      <View style={[styles.column, wide ? styles.wideTotals : styles.totals, rule('Left')]}>
        <Totals view={view} />
        {signatory && (
          <View style={[styles.signatory, inset, rule('Top')]}>
            <Words align="right">{signatory.signedFor}</Words>
            <View style={styles.autograph}>
              {signatory.signature && <Art uri={signatory.signature} style={box.fill} />}
            </View>
            <Words type="quiet">{signatory.caption}</Words>
          </View>
        )}
      </View>
    </View>
  );
}

function Paying({ view: { payment, bank }, size }: { view: BillView; size: number }) {
  const qr = payment?.qr;
  return (
    <>
      {qr &&
        ('image' in qr ? (
          <Art uri={qr.image} style={{ width: size, height: size }} />
        ) : (
          <QrCode qr={qr} label={payment.caption ?? ''} size={size} />
        ))}
      <View style={[box.fill, styles.spaced]}>
        <View>
          <Words type="lead">{payment?.caption}</Words>
          <Words>{payment?.upiLine}</Words>
        </View>
        {bank && (
          <View>
            <Words type="heading">{bank.label}</Words>
            {bank.rows.map((row) => (
              <Inline key={row.label} {...row} />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

function Totals({ view: { wide, total, balance, tab } }: { view: BillView }) {
  const { layout, primary } = use(Paper);
  const compact = layout === 'compact';
  const bar = compact ? { borderColor: primary, ...styles.ruledTotal } : { backgroundColor: primary };
  return (
    <View>
      <Steps rows={wide.summary} />
      <View style={[styles.total, bar, layout === 'standard' && styles.rounded]}>
        <Figure {...total} type="title" color={compact ? primary : colors.white} />
      </View>
      {wide.breakUp && <Steps caption={wide.breakUp.caption} rows={wide.breakUp.rows} />}
      {wide.breakUp && balance && <View style={styles.hairline} />}
      {balance && <Due {...balance} />}
      {tab && <Due {...tab} />}
    </View>
  );
}

function Due({ steps, due, caption }: Balance & { caption?: string }) {
  return (
    <>
      <Steps caption={caption} rows={steps} />
      <Figure {...due} type="lead" />
    </>
  );
}

function Steps({ caption, rows }: { caption?: string; rows: Row[] }) {
  const roomy = use(Paper).layout !== 'compact' && !caption;
  return (
    <View style={roomy && rows.length > 0 && styles.roomy}>
      {caption && (
        <View style={styles.caption}>
          <Words type="heading">{caption}</Words>
        </View>
      )}
      {rows.map((row) => (
        <Figure key={row.label} {...row} />
      ))}
    </View>
  );
}

function Figure({ label, value, type, color }: Row & { type?: 'title' | 'lead'; color?: string }) {
  return (
    <View style={styles.figure}>
      <View style={box.fill}>
        <Words type={type ?? 'quiet'} color={color}>
          {label}
        </Words>
      </View>
      <Words type={type} color={color}>
        {value}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'space-between', gap: 10 },
  spaced: { gap: 10 },
  totals: { width: 270 },
  wideTotals: { width: 400 },
  payment: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  roomy: { gap: 6, paddingVertical: 5 },
  figure: { flexDirection: 'row', gap: 12, paddingHorizontal: 8 },
  hairline: { height: 1, marginTop: 6, backgroundColor: colors.softOutline },
  caption: { paddingHorizontal: 8, paddingTop: 6 },
  total: { paddingVertical: 7, marginBottom: 2 },
  rounded: { borderRadius: 7 },
  ruledTotal: { marginTop: 3, paddingVertical: 1, borderTopWidth: 1.5, borderBottomWidth: 1.5 },
  signatory: { alignItems: 'flex-end' },
  autograph: { width: 150, height: 50, marginBottom: 3, borderBottomWidth: 1, borderColor: colors.outline },
});
