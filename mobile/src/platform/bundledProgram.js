export { bundledEdition, loadBundledSnapshot } from '../../assets/program/index.js';
