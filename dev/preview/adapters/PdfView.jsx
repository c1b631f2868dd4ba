const FRAME_STYLE = { flex: 1, border: 0 };

/** The browser's own PDF viewer, which reports no page changes. */
const PdfView = ({ uri, initialPage }) => (
  <iframe
    title="PDF"
    src={`${uri}#page=${initialPage}&toolbar=0&view=FitH`}
    style={FRAME_STYLE}
  />
);

export default PdfView;
