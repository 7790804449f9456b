import { createPhraseMatcher } from '../text/createPhraseMatcher';

// English, German, French, Spanish and Malay, without diacritics.
const MONTH_NAMES = [
  'January jan januar janner janvier janv enero ene januari',
  'February feb februar febr fevrier fevr fev febrero februari',
  'March mar marz mars marzo mac',
  'April apr avril avr abril abr',
  'May mai mayo mei',
  'June jun juni juin junio',
  'July jul juli juillet juil juill julio julai',
  'August aug aout aou agosto ago ogos',
  'September sep sept septembre septiembre setiembre',
  'October oct oktober okt octobre octubre',
  'November nov novembre noviembre',
  'December dec dezember dez decembre diciembre dic disember dis',
];

/** OCR confuses i with l, and misreads the accented letter of août and März. */
function getMonthKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/^ao.?.?t$/, 'aout')
    .replace(/^m.?.?rz$/, 'marz')
    .replace(/l/g, 'i');
}

const MONTH_BY_KEY = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    names.split(' ').map((name) => [getMonthKey(name), index + 1] as const),
  ),
);

/** Returns 1 to 12, or undefined when `foldedName` is not a month. */
export function getMonthNumber(foldedName: string): number | undefined {
  return MONTH_BY_KEY.get(getMonthKey(foldedName));
}

/** `month` is 1 to 12. */
export function getEnglishMonthName(month: number): string {
  return MONTH_NAMES[month - 1].split(' ')[0];
}

export const matchDateLabels = createPhraseMatcher({
  issue: `invoice date, inv date, date of invoice, issue date, date of issue,
    issued, receipt date, bill date, billing date, statement date, tax point,
    sale date, sales date, transaction date, purchase date, document date,
    trans date, date paid, rechnungsdatum, belegdatum, ausstellungsdatum,
    ausgestellt, kaufdatum, date de facture, date de la facture, date facture,
    date de facturation, date d'émission, émise le, émis le, fait à, fait le,
    fecha de factura, fecha de la factura, fecha factura, emisión, expedición`,
  generic: 'date, datum, fecha, tarikh',
  document: `invoice, receipt, bill, rechnung, rechnungsnummer, beleg, quittung,
    facture, ticket, factura, recibo, paid, pay time, exit, out`,
  // Usually within days of the issue date, so the best substitute for it.
  secondary: `order date, ordered, order placed, service date, date of service,
    bestelldatum, bestellung, auftragsdatum, leistungsdatum, date de commande,
    commande du, prestation, fecha de pedido, fecha del pedido`,
  unrelated: `due, pay by, use by, reply by, before, until, till, through, thru,
    since, from, valid, expires, expire, expiry, expiration, exp, delivery,
    delivered, ship, shipped, shipping, period, birth, born, dob, next,
    previous, last, start, end, ends, effective, arrival, departure, check in,
    check out, renewal, return, returns, warranty, promotion, your letter,
    event, show, travel, appointment, fällig, fälligkeit, fälligkeitsdatum,
    zahlbar, zahlungsziel, bis, seit, ab, lieferdatum, lieferung,
    leistungszeitraum, zeitraum, abrechnungszeitraum, gültig, geburtsdatum,
    geboren, anreise, abreise, schreiben vom, nachricht vom, échéance, limite,
    avant, jusqu'au, depuis, livraison, période, valable, validité, naissance,
    arrivée, départ, courrier du, lettre du, vencimiento, vence, antes, hasta,
    desde, entrega, periodo, válido, caducidad, nacimiento, llegada, salida`,
});
