import { createRef } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import * as adapters from '../../../../dev/preview/adapters/index.js';
import { createRemoteLink } from '../remoteCalls.js';

const root = createRoot(document.querySelector('main'));

function renderAdapter(name, props) {
  const Component = adapters[name];
  const ref = createRef();
  flushSync(() => root.render(null));
  flushSync(() => root.render(<Component ref={ref} {...props} />));
  return ref.current;
}

const link = createRemoteLink(window.sendCall);
window.receiveCall = link.receiveCall;
window.encodedExports = link.encodeValue({ ...adapters, renderAdapter });
