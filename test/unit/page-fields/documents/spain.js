export const SPANISH_DOCUMENTS = [
  {
    name: 'supermarket receipt',
    expected: {
      title: 'Supermercado Olmoverde, S.A',
      date: '2026-05-16',
      total: '14.85',
    },
    text: `
  SUPERMERCADO OLMOVERDE, S.A.
       C/ del Molino, 21
        46001 Valencia
        CIF: A-00000000
16/05/2026 19:44   OP: 2231
FACTURA SIMPLIFICADA: 2231-014
1 Aceite de oliva          8,95
2 Tomate                   5,90
TOTAL (€)                 14,85
EFECTIVO                  20,00
CAMBIO                     5,15
IVA   BASE IMPONIBLE   CUOTA
10%            13,50    1,35
TOTAL          13,50    1,35`,
  },
  {
    name: 'cafe receipt',
    expected: {
      title: 'Cafetería La Marea',
      date: '2026-12-27',
      total: '7.40',
    },
    text: `
¡Bienvenidos a CAFETERÍA LA MAREA!
Paseo Marítimo 4
Fecha: 27-dic-2026
2 Café con leche           3,40
1 Tostada                  4,00
Total (IVA incluido)     7,40 €
Tarjeta                  7,40 €`,
  },
  {
    name: 'invoice with withheld tax',
    expected: {
      title: 'Traducciones Almendro S.L',
      date: '2026-06-15',
      total: '1272.00',
    },
    text: `
^FACTURA
Traducciones Almendro S.L.
Calle Mayor 18, 28013 Madrid

Cliente:
Ediciones Faro Norte S.A.

Fecha de vencimiento: 15/07/2026
Fecha de emisión: 15/06/2026

Concepto                                                  Importe
Traducción de catálogo                                 1.200,00 €
                                  Base imponible       1.200,00 €
                                  IVA 21%                252,00 €
                                  IRPF 15%              -180,00 €
                                  Total a pagar        1.272,00 €`,
  },
  {
    name: 'letter',
    expected: {
      title: 'Ayuntamiento de Valdelirio',
      date: '2026-10-09',
      total: null,
    },
    text: `
^AYUNTAMIENTO DE VALDELIRIO
Plaza de la Fuente 1

                                 Valdelirio, a 9 de octubre de 2026

Estimados vecinos:
El plazo de inscripción termina el 30 de noviembre de 2026 y la
cuota es de 15 €.`,
  },
  {
    name: 'bar receipt with two amounts per line',
    expected: { title: 'Bar El Olivo', date: '2026-04-25', total: '21.50' },
    text: `
BAR EL OLIVO
N.I.F. 00000000T
Avda. Andalucía, s/n
Mesa 4    25/04/2026 14:31
UDS DESCRIPCION   PVP   IMPORTE
2 Caña           2,25     4,50
1 Ración        17,00    17,00
Base 19,55   IVA 10% 1,95
TOTAL IMPUESTOS INCL.   21,50
Entregado 50,00   Cambio 28,50`,
  },
];
