import { DecodeUTF8 } from 'fflate';
import { Parser } from 'htmlparser2';
import type { Task } from '@/domain/base/long-work';

const PIECE_BYTES = 4 * 1024;
/** A phonetic guide and an extension have the same tags as a cell's own value, and are no part of it. */
const PASSED_OVER = new Set(['rPh', 'extLst']);

export type Attributes = Record<string, string | undefined>;

/** Handlers by tag name, without its namespace prefix. `close` gets the text just inside the tag. */
export interface XmlHandlers {
  open?: Record<string, (attributes: Attributes) => unknown>;
  close?: Record<string, (text: string) => unknown>;
}

/** Parses the XML in pieces, so that the screen can draw meanwhile. */
export async function walkXml(bytes: Uint8Array, handlers: XmlHandlers, task: Task): Promise<void> {
  const [open, close] = [
    new Map(Object.entries(handlers.open ?? {})),
    new Map(Object.entries(handlers.close ?? {})),
  ];
  const local = (tag: string) => tag.slice(tag.indexOf(':') + 1);
  let text = '';
  let hidden = 0;
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        text = '';
        if (hidden > 0 || PASSED_OVER.has(local(tag))) hidden++;
        else open.get(local(tag))?.(attributes);
      },
      ontext: (piece) => (text += piece),
      onclosetag: (tag) => (hidden > 0 ? hidden-- : close.get(local(tag))?.(text)),
    },
    { xmlMode: true },
  );
  const decoder = new DecodeUTF8((piece) => parser.write(piece));
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    await task.progress(at / bytes.length);
    decoder.push(bytes.subarray(at, at + PIECE_BYTES));
  }
  parser.end();
}
