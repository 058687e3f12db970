import {StyleSheet} from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports -- it has no public name
import nativeStyles from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const CSS_LENGTH = /^(calc\(.*|-?[\d.]+(px|r?em|vh|vw))$/;

function* faultsOf(node, parent) {
  if (typeof node === 'string') {
    if (parent.type !== 'Text') {
      yield `"${node}" stands outside a Text`;
    }
    return;
  }
  const style = StyleSheet.flatten(node.props.style) ?? {};
  for (const [key, value] of Object.entries(style)) {
    if (
      value !== undefined &&
      (!(key in nativeStyles) || CSS_LENGTH.test(value) || Number.isNaN(value))
    ) {
      yield `a phone has no style ${key}: ${value}`;
    }
  }
  if (
    style.fontFamily === 'MaterialDesignIcons' &&
    node.children?.[0] === '?'
  ) {
    yield 'an icon has an unknown name';
  }
  if (
    style.fontFamily === 'Jersey10-Regular' &&
    /bold|[7-9]00/.test(style.fontWeight)
  ) {
    yield 'Android would draw the bold pixel font in the system font';
  }
  for (const child of node.children ?? []) {
    yield* faultsOf(child, node);
  }
}

// What a browser would put up with in a rendered tree, and a phone would not.
export const nativeFaults = tree => [
  ...new Set([tree].flat().flatMap(node => [...faultsOf(node)])),
];
