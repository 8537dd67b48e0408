// All of the staff desk. On the web this is a script of its own, which only staff load and the offline copy leaves out.
import { EditSheet } from '../components/staff/edit/EditSheet.js';
import { LANGUAGES, i18n } from '../locales/i18n.js';
import staff from '../locales/staff.js';
import { DraftApp } from '../navigation/DraftApp.js';
import { DeskScreen } from '../screens/staff/DeskScreen.js';

for (const language of LANGUAGES) i18n.addResourceBundle(language, 'translation', { staff: staff[language] });

export const parts = {
  Desk: (props) => <DeskScreen {...props} DraftApp={DraftApp} />,
  EditSheet,
};
