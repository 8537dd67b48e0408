import { useIsFocused } from '@react-navigation/native';
import { ErrorBoundary } from '../components/common/ErrorBoundary.js';

/** A covered screen stays in the page. This takes it out of painting and the tab order, and keeps its layout. */
export function ScreenBox({ children }) {
  return (
    <div className="flex min-h-0 flex-1 flex-col" style={{ contentVisibility: useIsFocused() ? 'visible' : 'hidden' }}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </div>
  );
}
