export { RecyclingList as List } from './RecyclingList.js';
