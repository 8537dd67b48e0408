// The short texts that cards and details share. `locale` is of useLocale, and `target` of resolveTarget.
import { formatTime, talkTime } from '@congress/core/schedule/talkTimes.js';
import { formatSpan } from '@congress/core/time/clock.js';

/** 'Withdrawn' or 'Cancelled', or '' for what takes place. */
export function statusText({ session, talk }, { t }) {
  if (talk?.withdrawn) return t('details.withdrawn');
  return session.cancelled ? t('details.cancelled') : '';
}

/** '10:00–11:30', or for a talk without printed times its estimate, 'about 10:15'. */
export function timeText(program, { talk, start, end }, { language }) {
  const time = talk && talkTime(program, talk);
  return time ? formatTime(time, language) : formatSpan(start, end);
}

/** For a talk whose `time`, of talkTime, has come. An estimate claims less. */
export const underWayText = (time, { t }) => t(time.estimated ? 'details.aboutNow' : 'now.underWay');

export function sponsorText(session, { t, text }) {
  const sponsor = text(session, 'sponsor');
  return sponsor && `${t('details.sponsor')}${sponsor}`;
}

/** Who gives a session's only talk, as in a lecture or a seminar. */
export function soleSpeakers(program, { talkIds }, { text, language }) {
  const talk = talkIds.length === 1 && program.talk(talkIds[0]);
  if (!talk || talk.withdrawn) return '';
  return talk.speakerIds.map((id) => text(program.person(id), 'name')).join(language === 'ja' ? '、' : ', ');
}
