import { useEffect, useRef, useState } from 'react';
import { connect, findPrinters, openPhoneSettings, PRINTER_LINKS } from '@/device/print/printer';
import { AppError } from '@/domain/base/errors';
import type { FoundPrinter, Printer, PrinterLink } from '@/domain/sales/printer';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { Banner, Message } from '@/ui/controls/status';
import { layout, Stack } from '@/ui/layout';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

const nameOf = ({ name }: FoundPrinter) => name || t('printing.printer.unnamed');

interface Props {
  onFound(printer: Printer): Promise<void>;
  onClose(): void;
}

export function FindSheet({ onFound, onClose }: Props) {
  const [heard, setHeard] = useState<FoundPrinter[]>([]);
  const [stage, setStage] = useState<'ready' | 'looking' | 'looked'>('ready');
  const [trying, setTrying] = useState<FoundPrinter | null>(null);
  const [error, setError] = useState<unknown>(null);
  const search = useRef<AbortController>(null);
  useEffect(() => () => search.current?.abort(), []);

  /** A device is kept only once it has shown that it is a printer. */
  const choose = useAction(async (found: FoundPrinter) => {
    search.current?.abort();
    setError(null);
    setTrying(found);
    // An 80 mm printer can print a 58 mm slip, but not the other way round.
    const printer: Printer = { ...found, roll: 'roll58', everyBill: false, slow: false };
    try {
      await (await connect(printer, { byTap: false })).close();
      await onFound(printer);
    } catch (cause) {
      setError(cause);
    }
    setTrying(null);
  });

  const find = useAction(async (link: PrinterLink) => {
    const { signal } = (search.current = new AbortController());
    setError(null);
    setHeard([]);
    setStage('looking');
    const picked = await findPrinters(link, { onFound: setHeard, signal }).catch(setError);
    setStage('looked');
    if (picked) await choose(picked);
  });

  const busy = stage === 'looking' || trying !== null;
  const refused = error instanceof AppError && error.code === 'bluetoothRefused';
  function progress() {
    if (PRINTER_LINKS.length === 0) return t('printing.printer.noLinks');
    if (trying) return t('printing.printer.connecting', { name: nameOf(trying) });
    if (heard.length > 0) return t('printing.printer.choose');
    if (stage === 'looking') return t('printing.printer.looking');
    return t(stage === 'looked' && !error ? 'printing.printer.noneFound' : 'printing.printer.howToFind');
  }

  return (
    <Sheet
      flush
      title={t('printing.printer.title')}
      onClose={onClose}
      footer={
        !busy &&
        PRINTER_LINKS.map((link, index) => (
          <Button
            key={link}
            kind={index === 0 ? 'main' : 'outlined'}
            label={t(`printing.printer.find.${link}`)}
            onPress={() => find(link)}
          />
        ))
      }
    >
      <Stack gap="s" style={layout.gutter}>
        {error !== null && (
          <Banner tone="warning" text={describeError(error)}>
            {refused && openPhoneSettings && (
              <Button kind="outlined" label={t('camera.openSettings')} onPress={openPhoneSettings} />
            )}
          </Banner>
        )}
        {heard.length > 0 ? (
          <Text color="secondary">{progress()}</Text>
        ) : (
          <Message icon="printer" text={progress()} />
        )}
      </Stack>
      {heard.map((found) => (
        <ActionRow
          key={found.id}
          title={nameOf(found)}
          right={<Icon name="right" color="secondary" />}
          disabled={trying !== null}
          onPress={() => choose(found)}
        />
      ))}
    </Sheet>
  );
}
