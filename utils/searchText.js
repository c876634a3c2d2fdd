import { toLatinDigits } from './typedNumbers';

const ACCENTS_AND_VOWEL_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670]/g;
const SILENT_SIGNS = /[ءـ'‘’ʻʼʿ`\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WORD_BREAKS = /[\s\u200b-\u200d\u2010-\u2015\-_.,،/()|]+/;
/** The linking "-e" of Bandar-e Abbas, which people write, space or leave out. */
const EZAFE = /[-\u2010-\u2015](?:ye|e|i)\b|\s(?:ye|e|i)(?=[\s-])/g;

/** Letters that Unicode does not decompose into a plain letter and a mark. */
const PLAIN_LETTERS = {
  ي: 'ی',
  ى: 'ی',
  ك: 'ک',
  ة: 'ه',
  ە: 'ه',
  ھ: 'ه',
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  œ: 'oe',
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const plainLetters = (text) =>
  toLatinDigits(text.normalize('NFKD').toLowerCase())
    .replace(ACCENTS_AND_VOWEL_MARKS, '')
    .replace(SILENT_SIGNS, '')
    .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter]);

/** The words of a text, with the differences in spelling that a search ignores taken out. */
export const foldedWords = (text) =>
  plainLetters(text).replace(EZAFE, '').split(WORD_BREAKS).filter(Boolean);

/** Joins the words, because a space, a half-space and none are equal in Persian names. */
export const fold = (text) => foldedWords(text).join('');
