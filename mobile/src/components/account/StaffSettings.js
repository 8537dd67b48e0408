export const StaffSettings = () => null;
