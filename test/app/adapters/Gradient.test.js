import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {
  getPage,
  renderAdapter,
  selectDriver,
} from '../support/adapterContract.js';

const describeGradient = selectDriver({
  native() {
    const { colors, start, end, style } =
      screen.UNSAFE_getByType(LinearGradient).props;
    return {
      colors,
      isDiagonal: start?.x < end?.x,
      coversPadding: !StyleSheet.flatten(style).padding,
    };
  },
  async browser() {
    const { backgroundImage, backgroundClip } = await getPage().evaluate(
      "({ ...getComputedStyle(document.querySelector('main > *')) })",
    );
    return {
      colors: backgroundImage.match(/rgb\(.*?\)/g),
      isDiagonal: backgroundImage.includes('right'),
      coversPadding: backgroundClip === 'border-box',
    };
  },
});

test.each([false, true])(
  'paints its whole box in order, with isDiagonal=%s',
  async isDiagonal => {
    const gradient = { colors: ['rgb(1, 2, 3)', 'rgb(4, 5, 6)'], isDiagonal };
    await renderAdapter('Gradient', { ...gradient, style: { padding: 20 } });
    expect(await describeGradient()).toEqual({
      ...gradient,
      coversPadding: true,
    });
  },
);
