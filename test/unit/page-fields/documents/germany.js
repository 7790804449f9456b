export const GERMAN_DOCUMENTS = [
  {
    name: 'supermarket receipt with a tax table',
    expected: {
      title: 'Frischmarkt am Ufer',
      date: '2026-03-04',
      total: '12.47',
    },
    text: `
      ^FRISCHMARKT AM UFER
        Lindenstraße 12
         10969 Berlin
                            EUR
Vollmilch                  1,19 B
Bergkäse                   5,49 B
Spülmittel                 5,79 A
SUMME              EUR    12,47
Geg. BAR           EUR    20,00
Rückgeld           EUR     7,53
Steuer %    Netto   Steuer   Brutto
A= 19,0%     4,87     0,92     5,79
B= 7,0%      6,24     0,44     6,68
Gesamtbetrag  11,11   1,36    12,47
04.03.2026    09:15    Bon-Nr.:4471`,
  },
  {
    name: 'bakery receipt',
    expected: {
      title: 'Bäckerei Morgenrot',
      date: '2026-08-15',
      total: '6.90',
    },
    text: `
Herzlich willkommen bei
BÄCKEREI MORGENROT
Am Markt 3
79098 Freiburg
3 x Brezel            3,30
Roggenbrot            3,60
Zu zahlen             6,90 €
Kartenzahlung         6,90 €
enthaltene MwSt 7%    0,45 €
Datum 15.08.26 Uhrzeit 07:22`,
  },
  {
    name: 'invoice with a return address',
    expected: {
      title: 'Nordlicht Elektro GmbH',
      date: '2026-03-10',
      total: '2915.50',
    },
    text: `
                                                      ^NORDLICHT


Nordlicht Elektro GmbH · Hafenweg 8 · 24103 Kiel
Möwenblick Hausverwaltung GmbH
Deichstraße 41
20459 Hamburg

                                      Lieferdatum:      27.02.2026
                                      Rechnungsdatum:   10.03.2026
^Rechnung Nr. 2026-118
Sehr geehrte Damen und Herren,
Pos.  Bezeichnung                 Menge    Einzelpreis      Gesamt
1     Zählerschrank               1        2.450,00       2.450,00
                                  Summe netto           2.450,00 €
                                  zzgl. 19 % MwSt.        465,50 €
                                  Rechnungsbetrag       2.915,50 €
Zahlbar bis 24.03.2026. Mit 2 % Skonto zu zahlen: 2.857,19 €`,
  },
  {
    name: 'letter',
    expected: { title: 'Stadtwerke Auental', date: '2026-03-05', total: null },
    text: `
^Stadtwerke Auental
Postfach 1120, 34117 Kassel

Ihr Schreiben vom 17.02.2026
                                          Kassel, den 5. März 2026
Betreff: Neuer Abschlag

Sehr geehrte Damen und Herren,
ab dem 1. April 2026 ändert sich Ihr monatlicher Abschlag auf 84,00 €.
Mit freundlichen Grüßen`,
  },
  {
    name: 'restaurant bill',
    expected: {
      title: 'Gasthaus Zum Goldenen Anker',
      date: '2026-10-17',
      total: '58.00',
    },
    text: `
Gasthaus
^Zum Goldenen Anker
Seeweg 2 - 88131 Lindau
Rechnung Nr. 4411    17.10.2026
2 Zander       48,00
2 Helles       10,00
Total EUR      58,00
Nettoumsatz    48,74
MwSt 19%        9,26`,
  },
];
