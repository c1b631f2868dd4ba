const PdfView = () => null;

export default PdfView;
