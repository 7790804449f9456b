export const UK_DOCUMENTS = [
  {
    name: 'supermarket receipt',
    expected: { title: 'Thistle & Thyme', date: '2026-03-21', total: '8.35' },
    text: `
       ^THISTLE & THYME
        14 Market Street
         Leeds LS1 6DT
     VAT No: 123 4567 89
Semi skimmed milk         £1.45
Cheddar                   £4.40
Oatcakes                  £3.00
Sub-total                 £8.85
Promotions               -£0.50
3 BALANCE DUE             £8.35
Contactless               £8.35
CHANGE                    £0.00
Points balance            1,204
21/03/26 18:02`,
  },
  {
    name: 'pub bill with a service charge',
    expected: {
      title: 'The Otter and Anchor',
      date: '2026-06-19',
      total: '47.25',
    },
    text: `
     THE OTTER AND ANCHOR
       Tel 01632 960 114
Fri 19 Jun 2026         20:31
2 Fish pie              32.00
2 Pale ale              10.00
Total                   42.00
Service 12.5%            5.25
Total to pay            47.25
Total includes VAT       7.00`,
  },
  {
    name: 'invoice with a net total',
    expected: {
      title: 'Harrowgate Joinery Ltd',
      date: '2026-02-03',
      total: '1416.00',
    },
    text: `
^Harrowgate Joinery Ltd                                    ^INVOICE
Unit 5, Mill Road
York YO1 7HH

Invoice to:
Fenwick Row Lettings Ltd
2 Castle Street

Delivery date: 28th January 2026
Date: 3rd February 2026
Payment due by 5th March 2026

Oak shelving                                            1,180.00
                                     Total net          1,180.00
                                     Total VAT            236.00
                                     Total GBP          1,416.00`,
  },
  {
    name: 'letter with a reference',
    expected: { title: 'Marlow Vale Council', date: '2026-01-12', total: null },
    text: `
                                             ^Marlow Vale Council
                                             1 Civic Square
                                             Bath BA1 5AW
The Occupier
7 Weir Lane

Your letter of 18 December 2025
Our ref: PL/12/04/25

12 January 2026

Dear Resident,
The road will be closed from 2 February 2026 until 6 February 2026.`,
  },
  {
    name: 'bill with the amount in a sentence',
    expected: {
      title: 'Brackenfield Water',
      date: '2026-03-16',
      total: '212.40',
    },
    text: `
^Brackenfield Water                          Account number 5512 0098 11
                                             Bill date 16 March 2026
The Occupier
7 Weir Lane
Bath BA1 5AW

^Your water bill
For 14 September 2025 to 13 March 2026
Your last bill                                            £198.00
What you have paid                                        £198.00
Your new charges                                          £212.40
Please pay £212.40 by 1 April 2026`,
  },
];
