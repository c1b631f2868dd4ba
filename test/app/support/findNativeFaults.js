/* eslint-disable @react-native/no-deep-imports -- the native renderer's style table has no public export */
import { StyleSheet } from 'react-native';
import STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import { FONTS } from '../../../src/utils/themeStyles.js';

const TEXT_TYPES = ['Text', 'TextInput'];
const CORE_TYPES = [...TEXT_TYPES, 'View', 'Image', 'RCTScrollView', 'Modal'];
const WEB_PROP_PATTERN =
  /^(className|dataSet|href|onKeyDown|onMouse\w+|onWheel|aria-(?!(busy|checked|current|disabled|expanded|hidden|label|labelledby|live|modal|selected|value\w+)$).*)$/;
const LENGTH_STYLE_PATTERN =
  /^(margin|padding|inset|top$|left$|right$|bottom$|flexBasis|fontSize|letterSpacing)|(width|height|gap|radius)$/i;
// Worklets on a tablet. Jest resolves their browser builds, which are plain functions.
const LIBRARY_WORKLETS = ['cancelAnimation', 'scheduleOnRN'];
const STYLE_VALUES = {
  display: ['flex', 'none', 'contents'],
  overflow: ['visible', 'hidden', 'scroll'],
  position: ['absolute', 'relative', 'static'],
  fontFamily: [...Object.values(FONTS), 'MaterialDesignIcons'],
};

function isValidStyle(name, value, style) {
  if (LENGTH_STYLE_PATTERN.test(name) && !Number.isFinite(value)) {
    return /^(auto|-?[\d.]+%)$/.test(value);
  }
  // Each font file is one face. Asked for another face, Android falls back to the system font.
  if (['fontWeight', 'fontStyle'].includes(name) && style.fontFamily) {
    return value === 'normal';
  }
  return (
    name in STYLE_ATTRIBUTES && (STYLE_VALUES[name]?.includes(value) ?? true)
  );
}

function findPropFaults({ style, contentContainerStyle, ...props }) {
  const flatStyle = StyleSheet.flatten([style, contentContainerStyle]);
  const listEntries = object =>
    Object.entries(object).filter(
      ([, value]) => value !== undefined && value !== null,
    );
  return [
    ...listEntries(flatStyle).filter(
      entry => !isValidStyle(...entry, flatStyle),
    ),
    ...listEntries(props).filter(([name]) => WEB_PROP_PATTERN.test(name)),
  ].map(([name, value]) => `unsupported ${name}: ${value}`);
}

/** The UI thread throws when a worklet calls a captured function that is not a worklet. */
function findWorkletFaults({ __closure: closure, __initData: source }) {
  if (!closure?.length || source.location.includes('node_modules')) {
    return [];
  }
  const names = source.code.match(/\[([\w,]+)\]=this\.__closure/)[1].split(',');
  return closure.flatMap((value, index) => {
    if (value?.__workletHash) {
      return findWorkletFaults(value);
    }
    const isCalled = new RegExp(`[^.\\w]${names[index]}\\(`).test(source.code);
    return isCalled && !LIBRARY_WORKLETS.includes(names[index])
      ? `a worklet calls ${names[index]}, which is not a worklet`
      : [];
  });
}

const listGestureWorklets = ({ config = {}, gestures = [] }) => [
  ...(config.runOnJS
    ? []
    : Object.values(config).filter(value => value?.__workletHash)),
  ...gestures.flatMap(listGestureWorklets),
];

/** Lists what a browser accepts in the tree of test instance `node`, and a tablet rejects or ignores. */
export function findNativeFaults(node, parentType) {
  if (typeof node === 'string') {
    return TEXT_TYPES.includes(parentType) ? [] : [`"${node}" is outside Text`];
  }
  const { type, props, children } = node;
  const hostType = typeof type === 'string' ? type : parentType;
  return [
    ...(CORE_TYPES.includes(type) ? findPropFaults(props) : []),
    ...listGestureWorklets(props.gesture ?? {}).flatMap(findWorkletFaults),
    ...children.flatMap(child => findNativeFaults(child, hostType)),
  ];
}
