import { plainText } from '@congress/core/text/markup.js';
import { queryWords, wordsIn } from '@congress/core/text/match.js';
import { useMemo, useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Segments } from '../common/Segments.js';
import { AbstractBody } from './AbstractBody.js';

// Each in its own language, so that a reader finds theirs.
const LANGUAGES = [
  { value: 'ja', label: '日本語', field: 'bodyJa' },
  { value: 'en', label: 'English', field: 'bodyEn' },
];

/** The app's language, unless only the other has a text, or more of the words that were searched for. */
function firstLanguage(abstract, appLanguage, words) {
  const score = ({ value, field }) =>
    2 * wordsIn(plainText(abstract[field]), words).length + Number(value === appLanguage);
  return LANGUAGES.filter(({ field }) => abstract[field]).sort((a, b) => score(b) - score(a))[0].value;
}

export function AbstractReader({ abstract, query = '' }) {
  const { t, language } = useLocale();
  const { terms } = useProgram();
  const [chosen, setChosen] = useState();
  const first = useMemo(
    () => firstLanguage(abstract, language, queryWords(query, terms)),
    [abstract, language, query, terms],
  );
  const hasBoth = Boolean(abstract.bodyJa && abstract.bodyEn);
  const shown = LANGUAGES.find(({ value }) => value === ((hasBoth && chosen) || first));
  return (
    <>
      {hasBoth && (
        <Segments label={t('abstracts.language')} options={LANGUAGES} value={shown.value} onChange={setChosen} />
      )}
      <AbstractBody source={abstract[shown.field]} language={shown.value} query={query} />
    </>
  );
}
