export const US_RECEIPTS = [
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
];
