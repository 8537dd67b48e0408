export { ErrorBoundary as ScreenBox } from '../components/common/ErrorBoundary.js';
