// What a user does with the folder's calendar events. Each thunk here tells how it went, and none rejects.
import { planRemovals, planSaves, planUnstarred } from '@congress/core/calendar/plan.js';
import { i18n } from '../../locales/i18n.js';
import { loadCalendar, openAppSettings } from '../../platform/calendars/calendars.js';
import { connectGoogle } from '../calendar/google.js';
import { complain, say } from '../calendar/messages.js';
import { makePlan, runPlan, selectDestinations } from '../calendar/run.js';
import { problemText } from '../problems.js';
import { changeSetting, selectSetting } from '../settings.js';
import { showToast } from '../toasts.js';

const FILE_OUTCOMES = ['downloaded', 'mayNotOpen'];

const reportFailure =
  ({ destination, error, steps, left }, retry) =>
  (dispatch) => {
    const again = () => dispatch(retry());
    const reconnect = async () => (await dispatch(connectGoogle())) && again();
    const byReason = {
      denied: complain('denied', 'openSettings', openAppSettings),
      noCalendar: complain('noCalendar', 'retry', again),
      signIn: complain('signInAgain', 'connect', reconnect),
    };
    if (error.name === 'StorageError') return dispatch(showToast({ text: i18n.t(problemText(error)), tone: 'danger' }));
    const key = left > 0 && left < steps.length ? 'partlyDone' : `${destination}Failed`;
    return dispatch(byReason[error.reason] ?? complain(key, 'retry', again, { number: left }));
  };

/** A file is no success yet: nothing tells whether it gets opened. */
function sayFile(runs) {
  const outcome = FILE_OUTCOMES.find((name) => runs.some((run) => run.outcomes.has(name)));
  return outcome && say(outcome, outcome === 'downloaded' ? 'info' : 'danger');
}

/** For one favorite, or without an id for all. */
const narrowed = (favoriteId, plan) => (favorites, context) =>
  plan(favoriteId ? favorites.filter(({ id }) => id === favoriteId) : favorites, context);

const planAdding = (favorites, context) => planSaves(favorites, context, { mayAdd: true });

/** Gives one favorite an event, or every favorite. */
export const exportToCalendar = (destination, favoriteId) => async (dispatch) => {
  await dispatch(changeSetting('calendarChoice', destination));
  const run = await dispatch(runPlan(destination, narrowed(favoriteId, planAdding)));
  if (run.error) return dispatch(reportFailure(run, () => exportToCalendar(destination, favoriteId)));
  if (run.steps.length === 0) return dispatch(say('nothingToExport', 'info'));
  const ofOne = run.outcomes.has('added') ? 'added' : run.outcomes.has('rewritten') ? 'synced' : 'alreadyThere';
  return dispatch(sayFile([run]) ?? say(favoriteId ? ofOne : 'exported', 'success', { number: run.steps.length }));
};

/** Whether the device remembers an event for any step of a plan. */
const knowsEvent = (destination, plan) => (dispatch) =>
  dispatch(makePlan(destination, plan)).then(
    ({ steps }) => steps.some((step) => step.eventId),
    () => false,
  );

/**
 * The calendar that a sync adds to: the one chosen last, or else the one in use. Adding to both would show each event
 * twice on a phone whose own calendar is that Google account's.
 */
const findMainCalendar = () => async (dispatch, getState) => {
  const destinations = selectDestinations(getState());
  const choice = selectSetting(getState(), 'calendarChoice');
  if (destinations.includes(choice)) return choice;
  for (const destination of destinations) if (await dispatch(knowsEvent(destination, planAdding))) return destination;
  return destinations[0];
};

/** Adds what is missing, and in every calendar rewrites what changed and removes what is no longer wanted. */
export const syncCalendars = () => async (dispatch, getState) => {
  const main = await dispatch(findMainCalendar());
  const plan = (favorites, context) => [
    ...planRemovals(favorites, context),
    ...planSaves(favorites, context, { mayAdd: context.destination === main }),
  ];
  const runs = await Promise.all(
    selectDestinations(getState()).map((destination) => dispatch(runPlan(destination, plan))),
  );

  // Google may hold events that only another device knows of.
  const failed = runs.find((run) => run.error && (run.matters || run.destination === 'google'));
  if (failed) return dispatch(reportFailure(failed, syncCalendars));
  if (runs.some((run) => run.outcomes.size > 0)) return dispatch(sayFile(runs) ?? say('synced', 'success'));
  return dispatch(say(runs.some((run) => run.matters) ? 'upToDate' : 'nothingToExport', 'info'));
};

/** After un-starring. A browser downloads no file unasked: its event is cancelled by the next sync. */
export const removeEventsOf = (favoriteId) => async (dispatch, getState) => {
  const plan = narrowed(favoriteId, planUnstarred);
  async function removeFrom(destination) {
    if (destination === 'device' && (await loadCalendar(destination)).isFile) {
      if (await dispatch(knowsEvent(destination, plan))) dispatch(say('syncToRemove', 'info'));
      return;
    }
    const run = await dispatch(runPlan(destination, plan));
    if (run.error && run.matters) dispatch(reportFailure(run, () => removeEventsOf(favoriteId)));
  }
  await Promise.all(selectDestinations(getState()).map(removeFrom));
};
