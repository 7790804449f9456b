export const US_DOCUMENTS = [
  {
    name: 'bakery receipt',
    expected: { title: 'Corner Bakery', date: '2026-03-14', total: '23.80' },
    text: `
        ^CORNER BAKERY
       418 Alder Street
      Portland, OR 97205
        (503) 555-0142
03/14/2026              8:41 AM
2 Sourdough loaf          15.00
2 Latte                    7.04
Subtotal                  22.04
Sales Tax 8%               1.76
TOTAL                    $23.80
Cash                      40.00
Change                    16.20`,
  },
  {
    name: 'grocery receipt with label words in item names',
    expected: {
      title: "Larkspur's Market",
      date: '2026-01-22',
      total: '19.41',
    },
    text: `
   Welcome to LARKSPUR'S MARKET #0417
        Fresh every single day
           2200 N Canyon Rd
           Denver, CO 80202
MINT TOTAL PASTE               4.99 T
BIRTHDAY CARD                  3.50 T
GRANOLA BAR                    1.25 F
COFFEE BEANS                  10.99 F
COUPON                         2.00-
TAX                            0.68
**** BALANCE                  19.41
DEBIT TEND                    39.41
CASH BACK                     20.00
TOTAL NUMBER OF ITEMS SOLD 4
TOTAL SAVINGS                  2.00
YEAR TO DATE SAVINGS         148.20
01/22/26 17:03 417 6 88
Returns accepted until 02/21/26`,
  },
  {
    name: 'restaurant check with suggested tips',
    expected: {
      title: 'The Copper Skillet',
      date: '2026-05-30',
      total: '54.25',
    },
    text: `
      ^The Copper Skillet
         77 Harbor Way
Table 12              Guests 2
5/30/26               7:48 PM
1 Trout                  28.00
1 Risotto                22.00
Subtotal                 50.00
Tax                       4.25
Total                    54.25
      Suggested Gratuity
18% Tip $9.00    Total $63.25
20% Tip $10.00   Total $64.25
22% Tip $11.00   Total $65.25`,
  },
  {
    name: 'card slip with a tip',
    expected: { title: "O'Fennel's BBQ", date: '2026-07-18', total: '48.60' },
    text: `
       O'FENNEL'S BBQ
      901 Mesquite Blvd
Date: Jul 18, 2026   12:15 PM
VISA XXXX4821       Exp 09/28
Amount                 $40.60
Tip                     $8.00
Total                  $48.60
       CUSTOMER COPY`,
  },
  {
    name: 'fuel receipt',
    expected: {
      title: 'Prairie Fuel Stop',
      date: '2025-11-28',
      total: '43.17',
    },
    text: `
WELCOME TO
PRAIRIE FUEL STOP
5500 HWY 30
11/28/2025 06:12:44
PUMP 4
GALLONS          12.337
PRICE/GAL        $3.499
FUEL TOTAL   $    43.17
CREDIT       $    43.17`,
  },
  {
    name: 'receipt with an unreadable logo',
    expected: {
      title: 'Tamarack Outfitters',
      date: '2026-02-17',
      total: '64.19',
    },
    text: `
          ^~e {i
       12 Summit Avenue
      Duluth, MN 55802
Wool socks            59.99
Tax                    4.20
Total                 64.19
Mastercard            64.19
02/17/2026 14:20
Thank you for shopping at Tamarack Outfitters!`,
  },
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
    name: 'store receipt with a return deadline',
    expected: {
      title: 'Ridgeway Hardware',
      date: '2026-04-19',
      total: '33.63',
    },
    text: `
     ^Ridgeway Hardware
     Build it. Fix it.
   ( 208 ) 555 - 0133
   MANAGER ON DUTY
   1450 W MAIN ST
   NAMPA ID 83651
ST# 02781 OP# 009 TE# 12 TR# 0455
WOOD GLUE 003708305003     6.47 X
CLAMP 007617483001        24.96 X
          SUBTOTAL        31.43
   TAX 1  7.000 %          2.20
             TOTAL        33.63
        VISA TEND         33.63
        CHANGE DUE         0.00
33.63 TOTAL PURCHASE
   # ITEMS SOLD 2
   04/19/26   15:22:10
POLICY ID  DAYS  POLICY EXPIRES ON
A     1    90    07/18/2026`,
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
    name: 'repair order with section totals',
    expected: {
      title: 'Gearbox Auto Care',
      date: '2026-08-25',
      total: '86.38',
    },
    text: `
GEARBOX AUTO CARE
Since 1987
3310 Industrial Pkwy
Date 8/25/2026   Mileage 84,210
Next service due 2/25/2027
Oil change               59.99
Air filter               19.99
Parts Total              19.99
Labor Total              59.99
Sales Tax                 6.40
Total                    86.38`,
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
