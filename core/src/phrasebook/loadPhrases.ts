import type { PhrasebookLanguage } from './phrasebookLanguages';
import { PHRASE_CATEGORIES, PHRASE_IDS, type PhraseCategory, type PhraseId } from './phraseIds';

export interface Phrase {
  id: PhraseId;
  category: PhraseCategory;
  /** In English. */
  meaning: string;
  /** In the language's own script. */
  text: string;
  pronunciation: string;
  /** The bundled MP3. Without its extension it is a valid Android resource name. */
  clipFileName: string;
}

/** Each entry is `[text, pronunciation]`. */
type PhraseTable = Record<PhraseId, string[]>;

const TABLE_LOADERS: Record<PhrasebookLanguage, () => Promise<{ default: PhraseTable }>> = {
  ar: () => import('./languages/ar.json'),
  cs: () => import('./languages/cs.json'),
  de: () => import('./languages/de.json'),
  el: () => import('./languages/el.json'),
  en: () => import('./languages/en.json'),
  es: () => import('./languages/es.json'),
  fr: () => import('./languages/fr.json'),
  hi: () => import('./languages/hi.json'),
  id: () => import('./languages/id.json'),
  it: () => import('./languages/it.json'),
  ja: () => import('./languages/ja.json'),
  ko: () => import('./languages/ko.json'),
  nl: () => import('./languages/nl.json'),
  pl: () => import('./languages/pl.json'),
  pt: () => import('./languages/pt.json'),
  ru: () => import('./languages/ru.json'),
  sv: () => import('./languages/sv.json'),
  th: () => import('./languages/th.json'),
  tr: () => import('./languages/tr.json'),
  vi: () => import('./languages/vi.json'),
  zh: () => import('./languages/zh.json'),
};

export async function loadPhrases(language: PhrasebookLanguage): Promise<Phrase[]> {
  const [english, translations] = await Promise.all([
    TABLE_LOADERS.en(),
    TABLE_LOADERS[language](),
  ]);
  return PHRASE_CATEGORIES.flatMap(category =>
    PHRASE_IDS[category].map(id => {
      const [meaning = ''] = english.default[id];
      const [text = '', pronunciation = ''] = translations.default[id];
      const clipFileName = `phrase_${language}_${id}.mp3`;
      return { id, category, meaning, text, pronunciation, clipFileName };
    }),
  );
}
