import { EDIT_LIMITS } from '@congress/core/publishing/editSchema.js';
import { useState } from 'react';
import { useLocale } from '../../../hooks/useLocale.js';
import { ChoiceRow } from '../../common/ChoiceRow.js';
import { Pill } from '../../common/Pill.js';
import { TextField } from '../../common/TextField.js';
import { View } from '../../common/views.js';

const USUAL_MINUTES = [5, 10, 15, 20, 30];

/** Null unless it is a whole number, which a Japanese keyboard may write in full width and with any kind of dash. */
function readMinutes(typed) {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/^[−‐ー]/, '-');
  return /^[+-]?\d+$/.test(text) && Math.abs(text) <= EDIT_LIMITS.minutes ? Number(text) : null;
}

export function DelayFields({ values: { minutes, restOfRoom }, change }) {
  const { t } = useLocale();
  // Null while one of the usual delays, or none, is chosen.
  const [typed, setTyped] = useState(null);
  function choose(text, chosen) {
    setTyped(text);
    change({ minutes: chosen });
  }
  return (
    <View>
      <View role="radiogroup" aria-label={t('staff.edit.delay.minutes')} className="flex-row flex-wrap gap-x-2">
        {USUAL_MINUTES.map((number) => (
          <Pill
            key={number}
            role="radio"
            label={t('staff.edit.delay.by', { number })}
            selected={typed === null && minutes === number}
            onPress={() => choose(null, number)}
          />
        ))}
        <Pill
          role="radio"
          label={t('staff.edit.delay.other')}
          selected={typed !== null}
          onPress={() => typed === null && choose('', null)}
        />
      </View>
      {typed !== null && (
        <TextField
          verbatim
          autoFocus
          keyboardType="numbers-and-punctuation"
          label={t('staff.edit.delay.minutes')}
          hint={t('staff.edit.delay.hint')}
          error={typed.length > 1 && minutes === null && t('staff.edit.delay.badMinutes', { max: EDIT_LIMITS.minutes })}
          onChangeText={(text) => choose(text, readMinutes(text))}
        />
      )}
      <ChoiceRow
        label={t('staff.edit.delay.restOfRoom')}
        checked={restOfRoom}
        onPress={() => change({ restOfRoom: !restOfRoom })}
      />
    </View>
  );
}
