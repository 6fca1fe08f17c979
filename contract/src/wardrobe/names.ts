import type { Category, Color, GarmentType } from '../garments.ts';
import type { Language } from '../languages.ts';
import type { Occasion, Style } from './styles.ts';

// These names are part of the contract because the server searches by them, as the app does offline.

export type Names<Code extends string> = Record<Code, Record<Language, string>>;

type Row = [en: string, de: string, es: string, fr: string, it: string, nl: string, pt: string, tr: string];

const names = (...[en, de, es, fr, it, nl, pt, tr]: Row) => ({ en, de, es, fr, it, nl, pt, tr });

const CATEGORY_NAMES: Names<Category> = {
  tops: names('Tops', 'Oberteile', 'Partes de arriba', 'Hauts', 'Top', 'Tops', 'Partes de cima', 'Üstler'),
  bottoms: names(
    'Bottoms',
    'Unterteile',
    'Partes de abajo',
    'Bas',
    'Pantaloni e gonne',
    'Broeken en rokken',
    'Partes de baixo',
    'Altlar',
  ),
  dresses: names('Dresses', 'Kleider', 'Vestidos', 'Robes', 'Vestiti', 'Jurken', 'Vestidos', 'Elbiseler'),
  shoes: names('Shoes', 'Schuhe', 'Zapatos', 'Chaussures', 'Scarpe', 'Schoenen', 'Calçados', 'Ayakkabılar'),
  accessories: names(
    'Accessories',
    'Accessoires',
    'Accesorios',
    'Accessoires',
    'Accessori',
    'Accessoires',
    'Acessórios',
    'Aksesuarlar',
  ),
  outerwear: names(
    'Outerwear',
    'Jacken',
    'Abrigos',
    'Vestes',
    'Capispalla',
    'Jassen',
    'Casacos',
    'Dış giyim',
  ),
};

export const TYPE_NAMES: Names<GarmentType> = {
  t_shirt: names('T-shirt', 'T-Shirt', 'Camiseta', 'T-shirt', 'Maglietta', 'T-shirt', 'Camiseta', 'Tişört'),
  tank_top: names(
    'Tank top',
    'Trägertop',
    'Top de tirantes',
    'Débardeur',
    'Canotta',
    'Hemdje',
    'Regata',
    'Askılı üst',
  ),
  long_sleeve: names(
    'Long-sleeve top',
    'Langarmshirt',
    'Camiseta de manga larga',
    'Haut à manches longues',
    'Maglia a maniche lunghe',
    'Longsleeve',
    'Blusa de manga longa',
    'Uzun kollu üst',
  ),
  shirt: names('Shirt', 'Hemd', 'Camisa', 'Chemise', 'Camicia', 'Overhemd', 'Camisa', 'Gömlek'),
  blouse: names('Blouse', 'Bluse', 'Blusa', 'Chemisier', 'Blusa', 'Blouse', 'Blusa', 'Bluz'),
  polo: names('Polo shirt', 'Poloshirt', 'Polo', 'Polo', 'Polo', 'Polo', 'Camisa polo', 'Polo tişört'),
  sweater: names('Sweater', 'Pullover', 'Jersey', 'Pull', 'Maglione', 'Trui', 'Suéter', 'Kazak'),
  hoodie: names(
    'Hoodie',
    'Hoodie',
    'Sudadera',
    'Sweat à capuche',
    'Felpa',
    'Hoodie',
    'Moletom',
    'Kapüşonlu üst',
  ),
  jeans: names('Jeans', 'Jeans', 'Vaqueros', 'Jean', 'Jeans', 'Spijkerbroek', 'Calça jeans', 'Kot pantolon'),
  trousers: names('Trousers', 'Hose', 'Pantalón', 'Pantalon', 'Pantaloni', 'Broek', 'Calça', 'Pantolon'),
  joggers: names(
    'Joggers',
    'Jogginghose',
    'Pantalón de chándal',
    'Jogging',
    'Pantaloni della tuta',
    'Joggingbroek',
    'Calça jogger',
    'Eşofman altı',
  ),
  shorts: names(
    'Shorts',
    'Shorts',
    'Pantalón corto',
    'Short',
    'Pantaloncini',
    'Korte broek',
    'Short',
    'Şort',
  ),
  skirt: names('Skirt', 'Rock', 'Falda', 'Jupe', 'Gonna', 'Rok', 'Saia', 'Etek'),
  dress: names('Dress', 'Kleid', 'Vestido', 'Robe', 'Vestito', 'Jurk', 'Vestido', 'Elbise'),
  blazer: names('Blazer', 'Blazer', 'Americana', 'Blazer', 'Blazer', 'Blazer', 'Blazer', 'Blazer ceket'),
  jacket: names('Jacket', 'Jacke', 'Chaqueta', 'Veste', 'Giacca', 'Jack', 'Jaqueta', 'Ceket'),
  coat: names('Coat', 'Mantel', 'Abrigo', 'Manteau', 'Cappotto', 'Mantel', 'Casaco', 'Kaban'),
  cardigan: names('Cardigan', 'Strickjacke', 'Cárdigan', 'Gilet', 'Cardigan', 'Vest', 'Cardigã', 'Hırka'),
  sneakers: names(
    'Sneakers',
    'Sneaker',
    'Zapatillas',
    'Baskets',
    'Sneakers',
    'Sneakers',
    'Tênis',
    'Spor ayakkabı',
  ),
  smart_shoes: names(
    'Smart shoes',
    'Halbschuhe',
    'Zapatos de vestir',
    'Chaussures de ville',
    'Scarpe eleganti',
    'Nette schoenen',
    'Sapato social',
    'Klasik ayakkabı',
  ),
  heels: names(
    'Heels',
    'Pumps',
    'Tacones',
    'Escarpins',
    'Tacchi',
    'Hakken',
    'Salto alto',
    'Topuklu ayakkabı',
  ),
  boots: names('Boots', 'Stiefel', 'Botas', 'Bottes', 'Stivali', 'Laarzen', 'Botas', 'Bot'),
  sandals: names(
    'Sandals',
    'Sandalen',
    'Sandalias',
    'Sandales',
    'Sandali',
    'Sandalen',
    'Sandálias',
    'Sandalet',
  ),
  bag: names('Bag', 'Tasche', 'Bolso', 'Sac', 'Borsa', 'Tas', 'Bolsa', 'Çanta'),
  hat: names(
    'Hat or cap',
    'Hut oder Mütze',
    'Sombrero o gorra',
    'Chapeau ou casquette',
    'Cappello',
    'Hoed of pet',
    'Chapéu ou boné',
    'Şapka',
  ),
  glasses: names('Glasses', 'Brille', 'Gafas', 'Lunettes', 'Occhiali', 'Bril', 'Óculos', 'Gözlük'),
  belt: names('Belt', 'Gürtel', 'Cinturón', 'Ceinture', 'Cintura', 'Riem', 'Cinto', 'Kemer'),
  other_accessory: names(
    'Accessory',
    'Accessoire',
    'Accesorio',
    'Accessoire',
    'Accessorio',
    'Accessoire',
    'Acessório',
    'Aksesuar',
  ),
};

export const COLOR_NAMES: Names<Color> = {
  black: names('Black', 'Schwarz', 'Negro', 'Noir', 'Nero', 'Zwart', 'Preto', 'Siyah'),
  grey: names('Grey', 'Grau', 'Gris', 'Gris', 'Grigio', 'Grijs', 'Cinza', 'Gri'),
  white: names('White', 'Weiß', 'Blanco', 'Blanc', 'Bianco', 'Wit', 'Branco', 'Beyaz'),
  beige: names('Beige', 'Beige', 'Beis', 'Beige', 'Beige', 'Beige', 'Bege', 'Bej'),
  brown: names('Brown', 'Braun', 'Marrón', 'Marron', 'Marrone', 'Bruin', 'Marrom', 'Kahverengi'),
  red: names('Red', 'Rot', 'Rojo', 'Rouge', 'Rosso', 'Rood', 'Vermelho', 'Kırmızı'),
  burgundy: names('Burgundy', 'Weinrot', 'Burdeos', 'Bordeaux', 'Bordeaux', 'Bordeauxrood', 'Vinho', 'Bordo'),
  pink: names('Pink', 'Rosa', 'Rosa', 'Rose', 'Rosa', 'Roze', 'Rosa', 'Pembe'),
  orange: names('Orange', 'Orange', 'Naranja', 'Orange', 'Arancione', 'Oranje', 'Laranja', 'Turuncu'),
  yellow: names('Yellow', 'Gelb', 'Amarillo', 'Jaune', 'Giallo', 'Geel', 'Amarelo', 'Sarı'),
  green: names('Green', 'Grün', 'Verde', 'Vert', 'Verde', 'Groen', 'Verde', 'Yeşil'),
  olive: names(
    'Olive',
    'Olivgrün',
    'Verde oliva',
    'Kaki',
    'Verde oliva',
    'Olijfgroen',
    'Verde-oliva',
    'Haki',
  ),
  blue: names('Blue', 'Blau', 'Azul', 'Bleu', 'Blu', 'Blauw', 'Azul', 'Mavi'),
  navy: names(
    'Navy',
    'Dunkelblau',
    'Azul marino',
    'Bleu marine',
    'Blu navy',
    'Donkerblauw',
    'Azul-marinho',
    'Lacivert',
  ),
  purple: names('Purple', 'Lila', 'Morado', 'Violet', 'Viola', 'Paars', 'Roxo', 'Mor'),
  multicolor: names(
    'Multicolour',
    'Bunt',
    'Multicolor',
    'Multicolore',
    'Multicolore',
    'Meerkleurig',
    'Multicolorido',
    'Çok renkli',
  ),
};

export const STYLE_NAMES: Names<Style> = {
  casual: names('Casual', 'Lässig', 'Informal', 'Décontracté', 'Casual', 'Casual', 'Casual', 'Günlük'),
  business: names('Business', 'Business', 'Oficina', 'Bureau', 'Business', 'Zakelijk', 'Social', 'İş'),
  elegant: names('Elegant', 'Elegant', 'Elegante', 'Élégant', 'Elegante', 'Elegant', 'Elegante', 'Şık'),
  sporty: names('Sporty', 'Sportlich', 'Deportivo', 'Sport', 'Sportivo', 'Sportief', 'Esportivo', 'Spor'),
  streetwear: names(
    'Streetwear',
    'Streetwear',
    'Urbano',
    'Streetwear',
    'Streetwear',
    'Streetwear',
    'Streetwear',
    'Sokak stili',
  ),
};

const OCCASION_NAMES: Names<Occasion> = {
  ...STYLE_NAMES,
  date_night: names(
    'Date night',
    'Date',
    'Cita',
    'Rendez-vous',
    'Appuntamento',
    'Date',
    'Encontro',
    'Randevu',
  ),
};

const inLanguage = <Code extends string>(table: Names<Code>, language: Language) =>
  Object.fromEntries(
    Object.entries<Record<Language, string>>(table).map(([code, name]) => [code, name[language]]),
  ) as Record<Code, string>;

/** One language's names, as an i18next namespace. */
export const wardrobeTexts = (language: Language) => ({
  category: inLanguage(CATEGORY_NAMES, language),
  type: inLanguage(TYPE_NAMES, language),
  color: inLanguage(COLOR_NAMES, language),
  style: inLanguage(STYLE_NAMES, language),
  occasion: inLanguage(OCCASION_NAMES, language),
});
