import { createPortal } from 'react-dom';

// With no margin, a browser leaves out its own header and footer.
const STYLE = `
  @media screen { #print-alone { display: none } }
  @media print {
    @page { margin: 0 }
    body > :not(#print-alone) { display: none !important }
    #print-alone { max-width: 160mm; margin: 0 auto; padding: 20mm 10mm 0 }
  }
`;

/** While this is mounted, printing the page prints its children and nothing else. They do not show on screen. */
export const PrintAlone = ({ children }) =>
  createPortal(
    <div id="print-alone">
      <style>{STYLE}</style>
      {children}
    </div>,
    document.body,
  );
