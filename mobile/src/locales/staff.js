// Not in areas.js: these load with the staff desk.
import access from './staff/access.js';
import desk from './staff/desk.js';
import edit from './staff/edit.js';
import password from './staff/password.js';
import review from './staff/review.js';
import workbook from './staff/workbook.js';

const PARTS = [access, desk, edit, password, review, workbook];

const textsIn = (language) => Object.assign({}, ...PARTS.map((part) => part[language]));

export default { ja: textsIn('ja'), en: textsIn('en') };
