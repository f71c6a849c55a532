import { getSettings } from '@/data/business/settings';
import type { Database } from '@/data/db/database';
import { connect } from '@/device/print/printer';
import type { Connection, ConnectOptions } from '@/device/print/printer-types';
import { abandonSlip, slipCommands } from '@/documents/escpos/commands';
import { DOTS_ACROSS } from '@/domain/sales/printer';
import { printStates } from '@/features/shared/print-state';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { notify } from '@/ui/overlays/notice';
import { identify, type Printable } from '../printable';
import { drawSlip } from './draw-slip';
import { slipOf } from './slip-of';

interface Job extends ConnectOptions {
  what: Printable;
  key: string;
  name: string;
}

/** The first is being printed. */
const jobs: Job[] = [];
let working = false;
/** Whether the last slip stopped partway, perhaps in the middle of a command. */
let brokeOff = false;

function mark({ key }: Job, state: ReturnType<typeof printStates.get>[string]) {
  printStates.set({ ...printStates.get(), [key]: state });
}

/** Prints it after whatever is already waiting. Asking again before it has printed makes no second slip. */
export function print(database: Database, what: Printable, options: ConnectOptions): void {
  const job = { what, ...identify(what), ...options };
  if (jobs.some(({ key }) => key === job.key)) return;
  jobs.push(job);
  mark(job, 'printing');
  if (!working) void work(database);
}

async function work(database: Database) {
  working = true;
  while (jobs.length > 0) await printWaiting(database);
  working = false;
}

/** Prints the waiting jobs over one connection. */
async function printWaiting(database: Database) {
  let connecting: Promise<Connection> | undefined;
  let broken = false;
  try {
    const { printer } = await database.read(getSettings);
    for (let job = jobs[0]; job; job = jobs[0]) {
      if (printer) {
        const { what } = job;
        // The whole slip is drawn first, so that the printer is never kept waiting, nor left with half of one.
        const drawing = database
          .read((db) => slipOf(db, what, printer.roll))
          .then((slip) => drawSlip(slip, DOTS_ACROSS[printer.roll]));
        const [connection, rasters] = await Promise.all([(connecting ??= connect(printer, job)), drawing]);
        await send(connection, slipCommands(rasters));
      }
      jobs.shift();
      mark(job, undefined);
    }
  } catch (error) {
    broken = true;
    giveUp(database, error);
  }
  await connecting?.then(
    (connection) => connection.close(broken),
    () => {},
  );
}

async function send(connection: Connection, commands: Uint8Array[]) {
  const all = brokeOff ? [...abandonSlip(), ...commands] : commands;
  brokeOff = true;
  for (const command of all) await connection.write(command);
  brokeOff = false;
}

/** Nothing stays waiting, or a printer switched on hours later would pour out slips for customers long gone. */
function giveUp(database: Database, error: unknown) {
  const failed = jobs.splice(0);
  for (const job of failed) mark(job, { error });
  const names = failed.map(({ name }) => name).join(', ');
  notify(t('printing.notPrinted', { names, why: describeError(error) }), {
    label: t('common.tryAgain'),
    onPress: () => failed.forEach(({ what }) => print(database, what, { byTap: true })),
  });
}
