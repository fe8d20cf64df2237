import { escape } from 'html-escaper';

import type { Conventions } from '../countries';
import { dateText } from '../dates';
import type { Repair, Shop } from '../model';
import { costText } from '../money';
import { phoneText } from '../phone';
import { joined } from '../text';

/** Text with more lines than this runs on, or it could push the slip onto a second page. */
const MOST_LINES = 6;

const STYLE = `
@page { margin: 12mm; }
:root { color-scheme: only light; }
body { max-width: 186mm; margin: 0 auto; background: white; color: black;
  font: 10.5pt/1.3 Manrope, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
@media screen { body { padding: 12mm; } }
h1, h2, p, dl, dd { margin: 0; }
header { display: flex; justify-content: space-between; align-items: center; gap: 8mm;
  padding-bottom: 5mm; border-bottom: 1.5pt solid; }
h1 { font-size: 16pt; line-height: 1.2; }
h2, dt, .label { font-size: 8pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
.ticket { flex: none; padding: 2.5mm 6mm; border: 1.5pt solid; border-radius: 3mm; text-align: center; }
.ticket strong { display: block; font-size: 30pt; line-height: 1.1; white-space: nowrap; }
dl { display: flex; flex-wrap: wrap; }
dl div { flex: 1 0 50%; box-sizing: border-box; padding: 2.8mm 3mm 2.8mm 0; border-bottom: 0.5pt solid; }
dl .wide { flex-basis: 100%; }
dd, section p { margin-top: 0.8mm; }
.typed { display: block; white-space: pre-line; text-align: left; }
section { margin-top: 4mm; font-size: 8.5pt; }
footer { display: flex; gap: 10mm; margin-top: 16mm; break-inside: avoid; }
footer p { flex: 1; padding-top: 1.5mm; border-top: 0.75pt solid; }
footer p:first-child { flex: 2; }`;

/** People's text is escaped, and isolated so that right-to-left script cannot reorder the page. */
function typed(text: string): string {
  const lines = text.split(/\s*[\r\n]\s*/);
  return `<bdi class="typed">${escape(lines.join(lines.length > MOST_LINES ? ' ' : '\n'))}</bdi>`;
}

function entry(label: string, value: string | null, width: 'half' | 'wide' = 'half'): string {
  return value ? `<div class="${width}"><dt>${label}</dt><dd>${typed(value)}</dd></div>` : '';
}

/** The page a customer takes away. Notes are the shop's own and never appear on it. */
export function slipHtml(repair: Repair, shop: Shop, conventions: Conventions): string {
  const { estimatedCost } = repair;
  const title = 'Repair intake slip';
  const subtitle = joined([shop.shopName && title, shop.shopPhone]);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title} ${escape(repair.ticketNo)}</title>
<style>${STYLE}</style>
</head>
<body>
<header>
<div><h1>${typed(shop.shopName || title)}</h1><p>${typed(subtitle)}</p></div>
<p class="ticket"><span class="label">Ticket</span><strong>${escape(repair.ticketNo)}</strong></p>
</header>
<main>
<dl>
${entry('Customer', repair.customerName)}
${entry('Phone', phoneText(repair.customerPhone, conventions.country))}
${entry('Item', repair.itemDescription)}
${entry('Serial or IMEI', repair.serialOrImei)}
</dl>
<dl>
${entry('Reported fault', repair.fault, 'wide')}
${entry('Received', dateText(repair.receivedAt))}
${entry('Estimate', estimatedCost === null ? 'To be confirmed' : costText(estimatedCost, conventions))}
</dl>
${shop.shopTerms && `<section><h2>Terms</h2><p>${typed(shop.shopTerms)}</p></section>`}
</main>
<footer><p class="label">Customer signature</p><p class="label">Date</p></footer>
</body>
</html>`;
}
