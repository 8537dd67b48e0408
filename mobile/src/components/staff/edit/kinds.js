import { AbstractFields, TitleFields } from './TextFields.js';
import { DelayFields } from './DelayFields.js';
import { PersonFields } from './PersonFields.js';
import { RoomFields } from './RoomFields.js';

const NOBODY = { nameJa: '', nameKana: '', nameEn: '', affiliation: '' };

const personOf = ({ knownId, typed }) => (knownId ? { id: knownId } : typed.nameJa.trim() ? typed : undefined);

const recasting = (holderIds) => ({ replaces: holderIds[0] ?? null, knownId: null, typed: NOBODY });

/**
 * The same-day edits. A form's values begin as `start(record, abstract)`, and `Fields` changes them. `toEdit(values)`
 * gives the edit's own fields, where those differ from the values. Those that send people elsewhere `notify` by default.
 */
export const KINDS = {
  delay: {
    icon: 'time-outline',
    Fields: DelayFields,
    notify: true,
    start: () => ({ minutes: null, restOfRoom: false }),
  },
  room: { icon: 'location-outline', Fields: RoomFields, notify: true, start: ({ roomIds }) => ({ roomIds }) },
  chair: {
    icon: 'person-outline',
    Fields: PersonFields,
    start: (session) => recasting(session.chairIds),
    toEdit: (values) => ({ ...values, person: values.replaces && values.isVacated ? null : personOf(values) }),
  },
  speaker: {
    icon: 'mic-outline',
    Fields: PersonFields,
    start: (talk) => ({ ...recasting(talk.speakerIds), staysAuthor: talk.authorIds.length > 1 }),
    toEdit: (values) => ({ ...values, person: personOf(values) }),
  },
  title: { icon: 'text-outline', Fields: TitleFields, start: ({ titleJa, titleEn }) => ({ titleJa, titleEn }) },
  abstract: {
    icon: 'document-text-outline',
    Fields: AbstractFields,
    start: (_, { bodyJa, bodyEn }) => ({ bodyJa, bodyEn }),
  },
  cancel: { icon: 'close-circle-outline', notify: true, start: () => ({ cancelled: true }) },
  uncancel: { icon: 'arrow-undo-outline', notify: true, start: () => ({ kind: 'cancel', cancelled: false }) },
  withdraw: { icon: 'close-circle-outline', start: () => ({ withdrawn: true }) },
  unwithdraw: { icon: 'arrow-undo-outline', start: () => ({ kind: 'withdraw', withdrawn: false }) },
};

/** The names of the edits that a resolved target can have. */
export function kindsFor({ talk, session }) {
  if (!talk) return ['delay', 'room', 'chair', 'title', session.cancelled ? 'uncancel' : 'cancel'];
  return talk.withdrawn ? ['unwithdraw', 'title'] : ['speaker', 'title', 'abstract', 'withdraw'];
}
