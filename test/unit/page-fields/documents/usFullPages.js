export const US_FULL_PAGES = [
  {
    name: 'invoice with a deposit',
    expected: {
      title: 'Bluestem Design LLC',
      date: '2026-03-02',
      total: '1747.50',
    },
    text: `
^INVOICE

Bluestem Design LLC                           Invoice #      1042
88 Foundry Lane, Suite 4                      Due Date       04/16/2026
Austin, TX 78701                              Invoice Date   03/02/2026

Bill To
Quarry Hill Dental Inc.
9 Elm Court

Description                      Qty      Rate             Total
Brand guide                      1        1,500.00      1,500.00
Site updates                     6        100.00          600.00
                                          Subtotal      2,100.00
                                          Tax             147.50
                                          Total        $2,247.50
                                          Amount Paid    -500.00
                                          Balance Due  $1,747.50`,
  },
  {
    name: 'utility bill',
    expected: {
      title: 'Cedar Basin Energy',
      date: '2026-04-20',
      total: '131.48',
    },
    text: `
^Cedar Basin Energy
PO Box 4410, Boise, ID 83701

Service period: 03/18/2026 - 04/17/2026
Payment due: May 15, 2026
Statement date: April 20, 2026

Previous balance                                        $154.02
Payment received 03/29/2026                            -$154.02
Electric charges                                        $118.20
Taxes and fees                                           $13.28
Total amount due                                        $131.48
Amount due if paid after May 15                         $136.48`,
  },
  {
    name: 'letter that mentions amounts',
    expected: {
      title: 'Willow Creek Library Association',
      date: '2026-09-08',
      total: null,
    },
    text: `
^Willow Creek Library Association
300 Orchard Road, Salem, OR 97301

September 8, 2026

Quarry Hill Dental Inc.
9 Elm Court

Dear Supporter,
Thank you for the gift that you sent on August 21, 2026. We received a
payment of $250.00.
Our reading room reopens with a reception:
Date: October 17, 2026 at 6:30 PM
Sincerely,`,
  },
  {
    name: 'notes with only a heading',
    expected: { title: 'Garden Committee Minutes', date: null, total: null },
    text: `
^GARDEN COMMITTEE MINUTES

The committee agreed to repaint the fence and to order 12 new planters
before the spring. A total of 14 members attended.`,
  },
  {
    name: 'hotel folio',
    expected: {
      title: 'Lantern Bay Hotel',
      date: '2026-06-14',
      total: '412.16',
    },
    text: `
^Lantern Bay Hotel
1 Shore Drive, Monterey, CA 93940                     Room        412
                                                      Arrival     06/12/26
                                                      Departure   06/14/26
Guest Folio                                           Date        06/14/26
Date        Description                    Charges         Credits
06/12/26    Room charge                     184.00
06/12/26    Occupancy tax                    22.08
06/13/26    Room charge                     184.00
06/13/26    Occupancy tax                    22.08
06/14/26    Visa                                            412.16
            Total                           412.16          412.16
            Balance                           0.00`,
  },
  {
    name: 'emailed receipt with the sender below its fields',
    expected: {
      title: 'Pinecone Software, Inc',
      date: '2026-01-31',
      total: '49.00',
    },
    text: `
^Receipt
Invoice number   8F21-0007
Date paid        January 31, 2026
Payment method   Visa - 4242

Pinecone Software, Inc.                     Bill to
548 Mission Street                          Quarry Hill Dental
San Francisco, California 94105             9 Elm Court
United States

^$49.00 paid on January 31, 2026
Description                          Qty     Unit price        Amount
Team plan                            1       $49.00            $49.00
Jan 31 – Feb 28, 2026
                                     Subtotal                  $49.00
                                     Total                     $49.00
                                     Amount paid               $49.00`,
  },
  {
    name: 'invoice with an unlabeled recipient',
    expected: {
      title: 'Summit Ridge Plumbing',
      date: '2026-02-18',
      total: '1250.00',
    },
    text: `
^INVOICE                                          Invoice No. 100482
                                                  February 18, 2026

Summit Ridge Plumbing
22 Aspen Court
Reno, NV 89501

Quarry Hill Dental Inc.
9 Elm Court
Reno, NV 89502

Water heater install                                       $1,250
TOTAL                                                      $1,250
Payment is due within 30 days. Late fee of 1.5% per month.`,
  },
];
