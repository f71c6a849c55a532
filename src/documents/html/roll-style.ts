import type { Paper } from '@/domain/sales/paper';
import { html, type Markup } from './html';

/** Goes after `pageStyle`. A thermal head prints 72 or 48 mm of its roll, and turns any grey into specks. */
export const rollStyle = (paper: Paper): Markup =>
  html`<style>
    :root {
      --ink: #000;
      --secondary: #000;
      --primary: #000;
      --error: #000;
      --rule: #000;
      --tint: #fff;
    }
    body {
      max-width: ${paper === 'roll80' ? '72mm' : '48mm'};
      margin: 0 auto;
      padding: 0;
      font-size: ${paper === 'roll80' ? '9.5pt' : '8.25pt'};
      line-height: 1.3;
      overflow-wrap: anywhere;
    }
    article {
      padding: 3mm 0 6mm;
    }
    header {
      margin: 0;
      padding: 0 0 0.5em;
      border: 0;
      text-align: center;
    }
    h1 {
      margin: 0 0 0.1em;
      font-size: 1.55em;
    }
    h2 {
      margin-top: 0.5em;
      font-size: 1.2em;
    }
    h3,
    small {
      font-size: 0.9em;
    }
    .lead {
      font-size: 1.15em;
    }
    .logo {
      max-width: 60%;
      height: auto;
      max-height: 16mm;
      filter: grayscale(1);
    }
    .declaration,
    .stamp {
      margin-bottom: 0.5em;
      padding: 0.2em;
    }
    section,
    footer {
      margin: 0;
      padding: 0.5em 0;
      border-top: 0.75pt dashed;
    }
    .line,
    .payment,
    .signatory {
      break-inside: avoid;
      page-break-inside: avoid;
    }
    .line + .line {
      margin-top: 0.35em;
    }
    .ends,
    .total,
    .due {
      display: flex;
      flex-wrap: wrap;
      justify-content: space-between;
      gap: 0 0.5em;
    }
    :is(.ends, .total, .due) > :last-child {
      margin-left: auto;
    }
    .totals td,
    .tab small,
    .break-up small,
    .due {
      padding: 0.05em 0;
    }
    .label {
      white-space: normal;
      overflow-wrap: normal;
    }
    .total {
      margin-top: 0.3em;
      padding: 0.2em 0 0;
      border-top: 1pt solid;
      border-radius: 0;
      background: none;
      color: inherit;
      font-size: 1.5em;
    }
    .due {
      font-size: 1.15em;
    }
    .saved {
      margin-top: 0.4em;
      padding: 0.2em;
      border: 1pt solid;
      text-align: center;
    }
    .payment {
      flex-direction: column;
      gap: 0;
      text-align: center;
    }
    .qr {
      width: 42mm;
    }
    .signatory {
      max-width: none;
    }
    .autograph {
      height: 28pt;
    }
    .autograph img {
      max-height: 26pt;
      filter: grayscale(1);
    }
    .signature {
      min-width: 0;
    }
  </style>`;
