import { screen } from '@testing-library/react-native';
import '../doubles/disk.js';
import {
  adapters,
  getPage,
  renderAdapter,
  selectDriver,
  testNative,
} from '../support/adapterContract.js';

const getNativeProps = () => screen.UNSAFE_getByType('RNPDFPdfView').props;

const getShownPage = selectDriver({
  native() {
    const { path, page } = getNativeProps();
    return { uri: `file://${path}`, page };
  },
  async browser() {
    const source = await getPage().getByTitle('PDF').getAttribute('src');
    const [, uri, page] = source.match(/(.*)#page=(\d+)/);
    return { uri, page: Number(page) };
  },
});

async function showPdf(props) {
  await adapters.fileSystem.writeBase64('manuals/unit.pdf', btoa('%PDF-'));
  const uri = await adapters.fileSystem.getUri('manuals/unit.pdf');
  await renderAdapter('PdfView', { uri, initialPage: 3, ...props });
  return uri;
}

test('opens a stored file at initialPage', async () => {
  const uri = await showPdf();
  expect(await getShownPage()).toEqual({ uri, page: 3 });
});

testNative('reports page changes and errors', async () => {
  const props = { onPageChange: jest.fn(), onError: jest.fn() };
  await showPdf(props);
  for (const message of ['pageChanged|4|12', 'error|Load pdf failed']) {
    getNativeProps().onChange({ nativeEvent: { message } });
  }
  expect(props.onPageChange.mock.calls).toEqual([[4]]);
  expect(props.onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
