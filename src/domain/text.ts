const NON_ASCII = /[^\0-\x7f]/;
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212\ufe58\ufe63\uff0d]/g;
const APOSTROPHES = /[\u2018\u2019\u02bc]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
/** The zero of Devanagari, Persian and Arabic-Indic digits, highest first. */
const ZEROS = [0x966, 0x6f0, 0x660];

// Accents, and the optional vowel marks of Hebrew and Arabic. The breve of й makes another letter,
// as do Indic vowel signs and kana voicing marks, so those stay.
const ACCENTS =
  /[\u0300-\u0305\u0307-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\ufe0f]|\u0306(?<!и\u0306)/g;
/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

function asciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - (ZEROS.find((zero) => zero <= code) ?? code));
}

/** Undoes what keyboards and pastes do to digits and punctuation. */
export function plain(text: string): string {
  if (!NON_ASCII.test(text)) return text;
  return text
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    .replace(APOSTROPHES, "'")
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(OTHER_DIGITS, asciiDigit);
}

/** The form in which text is compared: no case and no accents. */
export function fold(text: string): string {
  // On Android `normalize` crosses into Java, so ASCII goes around it.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return plain(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** The form in which identifiers are compared: folded, without the marks that group them. */
export function foldIdentifier(text: string): string {
  return fold(text).replace(/[\s\-()[\]./+#]/g, '');
}

/** Counts an emoji once, where `length` counts its two halves. */
export function characterCount(text: string): number {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ' ').length;
}

export function byteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function numberText(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${numberText(count)} ${count === 1 ? one : many}`;
}

/** Joins the parts that are present. */
export function joined(
  parts: readonly (string | false | null | undefined)[],
  glue = ' · ',
): string {
  return parts.filter(Boolean).join(glue);
}
