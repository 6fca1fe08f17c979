const listed = (names: string): string[] => names.split(',').map((name) => name.trim());

/** Names that mean nothing else on a garment, so a misread letter or words around them do no harm. */
export const DISTINCT_BRANDS = listed(`
  Abercrombie & Fitch, Acne Studios, Adidas, Aéropostale, AllSaints, American Eagle, Arc'teryx, Armani, Asics, ASOS,
  Balenciaga, Balmain, Banana Republic, Benetton, Bershka, Billabong, Birkenstock, Boohoo, Burberry, C&A,
  Calvin Klein, Calzedonia, Carhartt, Chanel, Converse, Decathlon, DeFacto, Desigual, Diadora, Dior, DKNY,
  Dolce & Gabbana, Dr. Martens, Dsquared2, Eastpak, Ellesse, Fendi, Fila, Fjällräven, Forever 21, Fred Perry,
  Fruit of the Loom, G-Star, Gant, Gildan, Givenchy, Gucci, Gymshark, H&M, Hanes, Helly Hansen, Hollister, Hugo Boss,
  Jack & Jones, Jack Wolfskin, J.Crew, Karl Lagerfeld, Kenzo, Kiabi, Koton, Lacoste, LC Waikiki, Le Coq Sportif,
  Levi's, Lonsdale, Louis Vuitton, Lululemon, Marc O'Polo, Marks & Spencer, Massimo Dutti, Mavi, Michael Kors, Mizuno,
  Moncler, Moschino, Napapijri, Nautica, New Balance, Nike, Old Navy, O'Neill, Patagonia, Pepe Jeans, Prada, Primark,
  Pull&Bear, Puma, Quechua, Quiksilver, Ralph Lauren, Ray-Ban, Reebok, Rip Curl, s.Oliver, Saint Laurent, Salomon,
  Scotch & Soda, Shein, Skechers, Stone Island, Stradivarius, Stüssy, Superdry, Ted Baker, The North Face, Timberland,
  Tom Tailor, Tommy Hilfiger, Tommy Jeans, Topshop, Umbro, Under Armour, Uniqlo, U.S. Polo Assn., Vans, Vero Moda,
  Versace, Volcom, Wrangler, Zara`);

/** Names that are also words, places or first names, or one letter away from one. */
export const EVERYDAY_WORD_BRANDS = listed(`
  Barbour, Boss, Champion, Coach, Columbia, COS, Crocs, Dickies, Diesel, Esprit, Gap, Guess, Hummel, Hurley, Jordan,
  Kappa, Lee, Mango, Monki, Oakley, Obey, Off-White, Replay, Reserved, Roxy, Supreme, Valentino, Weekday`);
