// A destination is 'device' or 'google'.
import { entryAfter } from '@congress/core/calendar/ledger.js';
import { idFromName } from '@congress/core/folder/edits.js';
import { i18n } from '../../locales/i18n.js';
import { CalendarError } from '../../platform/calendars/CalendarError.js';
import { loadCalendar } from '../../platform/calendars/calendars.js';
import { createTurns } from '../../utils/inTurn.js';
import { selectFolderOwner } from '../account/slice.js';
import { selectFolder } from '../folder/folderSlice.js';
import { loadWholeFolder } from '../folder/folderThunks.js';
import { selectCongressId, selectProgram } from '../program/slice.js';
import { selectAlarms } from '../reminders/setting.js';
import { markGoogleExpired, selectGoogleConnected } from './google.js';
import { addToLedger, readLedger } from './ledgers.js';

// Each run starts from what the one before it did, so a double tap adds nothing twice.
const turns = { device: createTurns(), google: createTurns() };

export const selectDestinations = (state) => (selectGoogleConnected(state) ? ['google', 'device'] : ['device']);

/** Gives `plan(favorites, context)`, and that context. */
export const makePlan = (destination, plan) => async (dispatch, getState) => {
  const congressId = selectCongressId(getState());
  const ledger = await readLedger(destination, congressId);
  await dispatch(loadWholeFolder());
  const state = getState();
  if (selectCongressId(state) !== congressId) return dispatch(makePlan(destination, plan));
  // The ledger outlives a sign-out, so it holds no address.
  const owner = selectFolderOwner(state) && idFromName(['owner', selectFolderOwner(state)]);
  const alarms = destination === 'device' ? selectAlarms(state) : undefined;
  const context = { program: selectProgram(state), language: i18n.language, destination, ledger, owner, alarms };
  return { steps: plan(Object.values(selectFolder(state).favorites), context), context };
};

/** One event's refusal does not keep the later ones from their turn. */
async function carryOut(run, writer, owner, entries) {
  for (const step of run.steps) {
    try {
      const { outcome, eventId } = await writer[step.action](step);
      entries[step.favoriteId] = entryAfter(step, eventId, owner);
      if (outcome) run.outcomes.add(outcome);
      run.left -= 1;
    } catch (error) {
      if (error instanceof CalendarError) throw error;
      run.error = error;
    }
  }
}

/**
 * Carries out a plan on one calendar, and never rejects. Gives `{destination, steps, outcomes, left, error, matters}`:
 * the set of what the steps did, how many are not done, and whether the user asked for an event there or is known to
 * have one. A run that does not matter, or is `unattended`, asks for no permission.
 */
export const runPlan =
  (destination, plan, { unattended = false } = {}) =>
  (dispatch) =>
    turns[destination](async () => {
      const run = { destination, steps: [], outcomes: new Set(), left: 0, matters: true };
      try {
        const { steps, context } = await dispatch(makePlan(destination, plan));
        Object.assign(run, { steps, left: steps.length, matters: steps.some((step) => step.mayAdd || step.eventId) });
        if (steps.length === 0) return run;

        const calendar = await loadCalendar(destination);
        const writer = await calendar.open(context.program, { mayAsk: run.matters && !unattended });
        const entries = {};
        const remember = () => addToLedger(destination, context.program.congress.id, entries);
        try {
          await carryOut(run, writer, context.owner, entries);
        } finally {
          // A calendar can be asked again what it holds. A file cannot, so none is given that could not be cancelled later.
          await (calendar.isFile ? remember() : remember().catch(() => {}));
        }
        await writer.close();
      } catch (error) {
        run.error = error;
      }
      if (destination === 'google' && (!run.error || run.error.reason === 'signIn')) {
        await dispatch(markGoogleExpired(Boolean(run.error)));
      }
      return run;
    });
