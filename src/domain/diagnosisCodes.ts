import type { Schemas } from '../types/api';
import COMMON_CODES from './commonDiagnosisCodes.json';

export type DiagnosisCode = Schemas['DiagnosisCodeResponse'];

/** Words that staff use for a condition and that its official description lacks, by code prefix. */
const SEARCH_SYNONYMS: Record<string, string> = {
  C80: 'cancer',
  E03: 'thyroid tiroides hipotiroidismo',
  E10: 'dm1 t1dm diabetic tipo',
  E11: 'dm2 t2dm diabetic tipo',
  E78: 'high cholesterol colesterol alto',
  F0: 'demencia',
  F32: 'depresion',
  F41: 'ansiedad',
  F84: 'autism autismo',
  G12: 'als',
  G35: 'ms esclerosis',
  I10: 'htn high blood pressure presion alta hipertension',
  I25: 'cad',
  I48: 'afib fib',
  I50: 'chf congestive insuficiencia cardiaca',
  I69: 'cva stroke derrame',
  I73: 'pvd',
  J44: 'copd epoc',
  K21: 'gerd reflujo',
  M06: 'artritis',
  M17: 'arthritis artritis',
  M19: 'arthritis artritis',
  N18: 'ckd renal',
  'N18.6': 'esrd',
  N39: 'uti infeccion urinaria',
  N40: 'bph',
  R13: 'swallowing disfagia',
  R29: 'caidas',
  S72: 'broken hip fractura cadera',
  Z86: 'cva stroke derrame',
};

/** Returns an ICD-10-CM code in upper case with its dot (`e119` gives `E11.9`), or null if `text` is not one. */
export function parseDiagnosisCode(text: string): string | null {
  // A space or a comma before a letter starts a second code, so "I10 R54" does not become "I10.R54".
  const match = text
    .trim()
    .toUpperCase()
    .match(
      /^([A-Z])[ .]?(\d[\dA-Z]|[A-Z]\d)(?:\.|[ .,]+(?=\d))?([\dA-Z]{0,4})$/,
    );
  return match && `${match[1]}${match[2]}.${match[3]}`.replace(/\.$/, '');
}

function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  return foldedText.match(/[a-z\d]+/g) ?? [];
}

function listSearchWords({ code, description }: DiagnosisCode): string[] {
  const synonyms = Object.entries(SEARCH_SYNONYMS)
    .filter(([prefix]) => code.startsWith(prefix))
    .map(([, words]) => words);
  return splitWords([code, description, ...synonyms].join(' '));
}

/** Searches the built-in list, which is ordered by how common a code is, by code prefix or word prefixes. */
export function searchCommonDiagnosisCodes(query: string): DiagnosisCode[] {
  const codePrefix = parseDiagnosisCode(query);
  const queryWords = splitWords(query);
  if (queryWords.length === 0) {
    return [];
  }
  return Object.entries(COMMON_CODES)
    .map(([code, description]) => ({ code, description }))
    .filter(entry => {
      const entryWords = listSearchWords(entry);
      return (
        (codePrefix !== null && entry.code.startsWith(codePrefix)) ||
        queryWords.every(queryWord =>
          entryWords.some(word => word.startsWith(queryWord)),
        )
      );
    });
}

/** Returns each code once, in the order of its first occurrence and with its last description. */
export function mergeDiagnosisCodes(
  ...lists: DiagnosisCode[][]
): DiagnosisCode[] {
  return [...new Map(lists.flat().map(entry => [entry.code, entry])).values()];
}
