/** A phone has one bundle, in which the desk's code does not run until this asks for it. */
export const loadStaffDesk = async () => require('./staffDesk.js');
