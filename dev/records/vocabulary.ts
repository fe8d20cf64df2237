import type { Category } from '@/domain/model';

const list = (text: string): string[] => text.split(/,\s+/);

export const PRODUCTS: Record<Category, string[]> = {
  Phone: list('Pixel, Galaxy, iPhone, Xperia, Fairphone, Redmi Note, Téléphone'),
  Tablet: list('iPad Air, Galaxy Tab, Fire HD, Surface Go, MatePad'),
  Computer: list('ThinkPad, MacBook Air, Laptop, Desktop tower, Monitor, ノートパソコン'),
  Appliance: list('Washing machine, Dishwasher, Espresso machine, Kühlschrank, Air fryer, Lodówka'),
  Accessory: list('Headphones, Earbuds, Keyboard, Power bank, Smart watch, Écouteurs'),
  CarPart: list('Car battery, Dash cam, Alternator, Winter tyres, Roof box'),
  Tool: list('Cordless drill, Angle grinder, Lawn mower, Дрель, Jigsaw'),
  Furniture: list('Étagère, Office chair, Sofa bed, Standing desk, Mattress'),
  Other: list('Tent, Bicycle, Telescope, Sewing machine, Suitcase'),
};

export const EDITIONS = list('Pro, Max, Mini, Plus, Classic, Eco, Compact, Sport');
export const MAKERS = list(
  'Bosch, Samsung, Sony, Makita, Miele, Lenovo, Kärcher, Apple, De’Longhi, IKEA, Varta, Xiaomi',
);

export const GIVEN_NAMES =
  list(`Dana, Noor, José, Kim, Ari, Łukasz, Mei, Olu, Søren, Priya, Tomás, Hana, Ivan, Zoë,
  Omar, Freya, Chidi, Lena, Mateo, Aiko, Ольга, محمد, Grace, Daniel, Ruth, Sam, Nils, Ingrid, Paolo, Yusuf`);
export const FAMILY_STEMS = list(
  'Ash, Bir, Cal, Dun, El, Fen, Gar, Hol, Ing, Jor, Kel, Lind, Mor, Nor, Ol, Pen, Ros, Sal, Thor, Vel',
);
export const FAMILY_ENDINGS = list('by, ford, ström, ton, ley, wick, ez, ov, ini, sen, berg, ski');

export const PHONE_RANGES = list(
  '+1415, +1202, +1212, +1312, +1510, +1628, +1650, +1707, +1917, +44770, +6141, +49151',
);

export const FAULTS =
  list(`Cracked screen, Won't charge unless the cable is bent, Leaks at the base, Weak battery,
  No sound from the left side, Stops after a few minutes and smells of burning, Dropped in water, Écran noir au démarrage,
  Не включается, Rattles at high speed`);
export const NOTES =
  list(`Receipt is in the blue folder., Bought online. The invoice is in the mail archive.,
  Extended cover was declined., Came with charger and case., Garantía ampliada en la tienda.,
  Scratches on the back were there when it arrived.`);
export const STAGE_NOTES =
  list(`Two bent pins in the port, Part ordered, Customer agreed to the estimate, Cleaned and dried,
  Tested overnight, Paid by card`);
