import { createPhraseMatcher } from '../text/createPhraseMatcher';

/** Articles, prepositions and conjunctions. They stay lowercase in a title. */
export const MINOR_WORDS = new Set(
  `and of the at for und am im zum zur der von für
  et de du des la le les au aux y del el los las`.split(/\s+/),
);

/**
 * English, German, French and Spanish, with a few Malay address and company
 * terms. No entry names a business.
 */
export const matchTitlePhrases = createPhraseMatcher({
  legalForm: `incorporated, llc, llp, ltd, plc, corp, corporation, pty, pte,
    plt, sdn, bhd, berhad, s/b, gmbh, mbh, ohg, gbr, sarl, sasu, eurl`,
  // These are also ordinary words, units or state codes.
  shortLegalForm: 'inc, limited, ag, kg, ug, ek, ev, eg, sas, sa, sl, slu, sb',
  // These mark a registered name that has no legal form.
  firm: `co, company, holdings, enterprise, enterprises, ent, trading, traders,
    marketing, industries, ventures, resources, associates, partners, sons,
    brothers, bros, service station, syarikat, perniagaan`,
  trade: `group, international, services, solutions, systems, management,
    distribution, distributors, products, technology, f&b, cash carry,
    cash and carry, minimart, mini market, hypermarket, superstore, grocer,
    boutique, salon, laundry, optical, furniture, electronics, printing, auto,
    parking, bookshop, stationers, eatery, steakhouse, pizzeria, cake, cakes,
    dessert, gift, gifts, pasar mini, pasar raya, runcit, ubat, buku, makanan,
    farmasi, klinik, bengkel, warung, kopitiam, kafe, stesen minyak, consulting,
    studio, agency, supply, supplies, retail, wholesale, store, stores, shop,
    market, mart, supermarket, grocery, restaurant, restaurants, restoran,
    kedai, pasaraya, syarikat, perniagaan, cafe, coffee, bakery, confectionery,
    bistro, diner, deli, grill, kitchen, cuisine, food, foods, seafood,
    catering, bar, pub, inn, hotel, pharmacy, clinic, dental, hardware,
    electrical, machinery, engineering, plumbing, stationery, books, bookstore,
    florist, garage, motor, motors, center, centre, bank, insurance, energy,
    university, school, council, library, association, bäckerei, metzgerei,
    apotheke, markt, supermarkt, gasthaus, gasthof, buchhandlung, stadtwerke,
    versicherung, praxis, finanzamt, boulangerie, pâtisserie, brasserie,
    pharmacie, librairie, supermarché, épicerie, banque, assurances, cabinet,
    mairie, panadería, farmacia, restaurante, cafetería, supermercado,
    ferretería, librería, taller, banco, seguros, ayuntamiento`,
  documentType: `invoice, tax invoice, taxinvoice, vat invoice, sales invoice,
    cash invoice, commercial invoice, proforma, pro forma, simplified, receipt,
    sales receipt, official receipt, bill, cash bill, cash sale, cash sales,
    guest check, statement, copy, customer copy, merchant copy, duplicate,
    original, reprint, paid, posted, received, approved, resit, resit rasmi,
    invois, invois cukai, rechnung, quittung, kassenbon, kassenbeleg, beleg,
    kundenbeleg, kopie, facture, ticket, ticket de caisse, reçu, duplicata,
    factura, factura simplificada, recibo, copia`,
  boilerplate: `thank, thanks, welcome, please, dear, sincerely, regards,
    goods sold, formerly known, member of, wholly owned, subsidiary of,
    division of, licensee of, franchisee of, powered by, terima kasih,
    selamat datang, our store, our restaurant, feedback, survey, danke, dank,
    willkommen, geehrte, geehrter, grüßen, merci, bienvenue, madame monsieur,
    cordialement, gracias, bienvenido, bienvenidos, estimado, estimada,
    estimados, atentamente`,
  field: `date, time, cashier, server, table, pax, guests, queue, order, page,
    qty, description, total, subtotal, cash, change, amount, price, item,
    account, number, no, nr, due, payment, method, terms, visa, mastercard, ref,
    reference, doc, inv, check, your, is, take away, takeaway, dine in, datum,
    uhrzeit, kasse, tisch, seite, summe, rechnungsnummer, rechnungsdatum,
    kundennummer, caisse, numéro, fecha, hora, mesa, caja, página, eur`,
  contact: `tel, telephone, phone, fax, email, e-mail, www, http, https,
    telefon, teléfono, tlf, tfno`,
  registration: `reg, registration, co no, co reg, company no, company reg, roc,
    br no, brn, gst, vat, tax id, abn, ust, steuernummer, hrb, siret, siren,
    rcs, tva, cif, nif`,
  street: `street, st, road, rd, avenue, ave, boulevard, blvd, lane, ln, drive,
    dr, way, highway, hwy, parkway, square, place, court, suite, floor, level,
    shopping centre, shopping center, food court, unit, lot, po box, jalan, jln,
    jl, lorong, lrg, taman, tmn, persiaran, bandar, straße, str, platz, weg,
    allee, postfach, rue, av, bd, chemin, quai, route, cedex, calle, avenida,
    avda, plaza, paseo, carretera`,
  recipient: `bill to, billed to, invoice to, ship to, sold to, deliver to,
    customer, client, attn, billing address, shipping address, prepared for,
    rechnungsadresse, lieferadresse, rechnung an, empfänger, kunde, herrn, frau,
    facturé à, facturer à, destinataire, adresse de facturation, cliente,
    facturar a, destinatario, datos del cliente`,
});

export type TitleCategory = ReturnType<
  typeof matchTitlePhrases
>[number]['category'];
