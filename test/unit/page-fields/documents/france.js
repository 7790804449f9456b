export const FRENCH_DOCUMENTS = [
  {
    name: 'bakery receipt',
    expected: {
      title: "L'Atelier du Levain",
      date: '2026-02-14',
      total: '9.70',
    },
    text: `
     ^L'ATELIER DU LEVAIN
       8 rue des Tilleuls
          69002 LYON
   SIRET 123 456 789 00012
Le 14/02/2026 à 08h12
2 Baguette              2,60 €
1 Tarte citron          7,10 €
Total HT                9,19 €
TVA 5,5%                0,51 €
TOTAL TTC               9,70 €
Espèces                10,00 €
Rendu                   0,30 €`,
  },
  {
    name: 'restaurant bill',
    expected: {
      title: 'Brasserie des Trois Ponts',
      date: '2026-08-23',
      total: '61.00',
    },
    text: `
BRASSERIE DES TROIS PONTS
Tél : 01 99 00 12 34
Table 7        2 couverts
dim. 23 août 2026   13:05
2 Menu du jour      52,00
2 Café gourmand      9,00
NET A PAYER         61,00
Dont TVA 10%         5,55
CARTE BANCAIRE      61,00`,
  },
  {
    name: 'invoice with spaces between thousands',
    expected: {
      title: 'Verrerie Clairval SARL',
      date: '2026-04-01',
      total: '14820.00',
    },
    text: `
^Verrerie Clairval SARL
25 avenue du Port
44000 Nantes
                                             Facturé à :
                                             Hôtel des Dunes SAS
                                             3 quai Ouest

Facture n° F-2026-031 du 1er avril 2026
Date d'échéance : 30 avril 2026

Désignation                       Qté      Prix HT        Total HT
Verrière sur mesure               1        12 350,00     12 350,00
                                        Total HT       12 350,00 €
                                        TVA 20 %        2 470,00 €
                                        Total TTC      14 820,00 €
SARL au capital de 50 000 €`,
  },
  {
    name: 'letter',
    expected: { title: 'Assurances Belrive', date: '2026-12-02', total: null },
    text: `
^ASSURANCES BELRIVE
12 boulevard du Parc, 33000 Bordeaux

                                       Bordeaux, le 2 décembre 2026
Objet : Renouvellement de votre contrat

Madame, Monsieur,
Votre contrat sera renouvelé le 1er janvier 2027 sans autre démarche.`,
  },
  {
    name: 'pharmacy receipt with a tax table',
    expected: {
      title: 'Pharmacie du Marche',
      date: '2026-11-17',
      total: '18.40',
    },
    text: `
PHARMACIE DU MARCHE
4, place de l'Eglise
35400 SAINT-MALO
Ticket n° 88213 du 17/11/26 à 10:22
Sirop                  6.90
Pansements            11.50
2 ARTICLE(S) TOTAL A PAYER   18.40
CB SANS CONTACT       18.40
Taux   HT     TVA    TTC
10%    6.27   0.63   6.90
20%    9.58   1.92  11.50`,
  },
];
