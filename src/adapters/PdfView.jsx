import Pdf from 'react-native-pdf';
import tw from 'twrnc';

/** Shows the PDF at `uri` from `initialPage`, and reports each page that the user scrolls to. */
const PdfView = ({ uri, initialPage, onPageChange, onError }) => (
  <Pdf
    source={{ uri }}
    page={initialPage}
    maxScale={10}
    fitPolicy={0}
    trustAllCerts={false}
    onPageChanged={page => onPageChange(page)}
    onError={onError}
    style={tw`flex-1 bg-transparent`}
  />
);

export default PdfView;
