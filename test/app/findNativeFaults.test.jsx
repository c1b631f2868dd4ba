import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { findNativeFaults } from './support/findNativeFaults.js';

const BROWSER_STYLE = { position: 'fixed', width: '10vh', whiteSpace: 'pre' };
const SYNTHETIC_BOLD_STYLE = {
  fontFamily: 'Inter-Regular',
  fontWeight: 'bold',
};

const roundValue = value => Math.round(value);

function onUpdate({ x }) {
  'worklet';
  return roundValue(x);
}

test('finds each kind of fault that the screen test relies on', () => {
  const { UNSAFE_root: root } = render(
    <View
      style={BROWSER_STYLE}
      className="card"
      gesture={{ config: { onUpdate } }}
    >
      {0}
      <Text style={SYNTHETIC_BOLD_STYLE}>Total</Text>
    </View>,
  );
  expect(new Set(findNativeFaults(root))).toEqual(
    new Set([
      'unsupported position: fixed',
      'unsupported width: 10vh',
      'unsupported whiteSpace: pre',
      'unsupported className: card',
      'unsupported fontWeight: bold',
      'a worklet calls roundValue, which is not a worklet',
      '"0" is outside Text',
    ]),
  );
});
