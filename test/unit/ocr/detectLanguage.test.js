import { detectLanguage } from '@/reading/domain/text-recognition/detectLanguage';

test.each([
  [
    'English',
    'Your order will arrive tomorrow and can be collected from the post office in your area.',
  ],
  [
    'Spanish',
    'El pedido llegará mañana por la tarde y podrá recogerlo en la oficina de correos de su barrio.',
  ],
  [
    'Portuguese',
    'A encomenda chega amanhã à tarde e pode ser levantada na estação de correios do seu bairro.',
  ],
  [
    'French',
    'Votre commande arrivera demain et vous pourrez la retirer au bureau de poste de votre quartier.',
  ],
  [
    'German',
    'Ihre Bestellung kommt morgen an und kann in der Postfiliale in Ihrer Nähe abgeholt werden.',
  ],
  [
    'Polish',
    'Twoje zamówienie dotrze jutro po południu i będzie można je odebrać w najbliższym urzędzie pocztowym.',
  ],
])('a sentence in %s is named', (expectedLanguage, text) => {
  expect(detectLanguage(text)).toBe(expectedLanguage);
});

test.each([
  ['empty text', ''],
  ['a few words', 'Thank you very much'],
  [
    'a receipt',
    'SPONGE MESH F004-4S 6928794601200 1 X 2.30\nCOLANDER RM20202 6926292505723 1 X 5.50\nSUBTOTAL 7.80 GST 0.47 TOTAL RM 8.27 CASH 10.00',
  ],
  [
    'random letters',
    'xq zvk wjh qqp mxz kkv bzt rrw pfj gxn vvq hzk tqx wzb nnj',
  ],
])('%s has no language', (_, text) => {
  expect(detectLanguage(text)).toBeNull();
});
