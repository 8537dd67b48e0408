// All of the staff desk. On the web this is a script of its own, which only staff load and the offline copy leaves out.
import { EditSheet } from '../components/staff/edit/EditSheet.js';
import { addTexts } from '../locales/i18n.js';
import staff from '../locales/staff.js';
import { DraftApp } from '../navigation/DraftApp.js';
import { DeskScreen } from '../screens/staff/DeskScreen.js';

addTexts({ staff });

export const parts = {
  Desk: (props) => <DeskScreen {...props} DraftApp={DraftApp} />,
  EditSheet,
};
