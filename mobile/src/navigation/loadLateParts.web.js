export const loadLateParts = () => import('./lateParts.js');
