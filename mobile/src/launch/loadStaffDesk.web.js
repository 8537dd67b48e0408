export const loadStaffDesk = () => import('./staffDesk.js');
