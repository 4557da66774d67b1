import {StyleSheet} from 'react-native';

const getStyle = node => StyleSheet.flatten(node.props.style) ?? {};

const getText = node =>
  typeof node === 'string' ? node : (node.children ?? []).map(getText).join(' ');

const getFlexFactors = node => {
  const {flex = 0, flexGrow = flex, flexShrink = flex} = getStyle(node);
  return {flexGrow, flexShrink};
};

/**
 * The text of each wrapping row whose only flexible child both grows and shrinks. Yoga, unlike CSS,
 * gives that child a flex basis of 0, so the row squeezes it and never wraps.
 */
export const findRowsThatCannotWrap = node => {
  const children = (node.children ?? []).filter(child => typeof child !== 'string');
  const flexible = children
    .map(getFlexFactors)
    .filter(({flexGrow, flexShrink}) => flexGrow > 0 || flexShrink > 0);
  const hasZeroBasis =
    flexible.length === 1 && flexible[0].flexGrow > 0 && flexible[0].flexShrink > 0;
  if (getStyle(node).flexWrap === 'wrap' && hasZeroBasis) return [getText(node)];
  return children.flatMap(findRowsThatCannotWrap);
};

/** Strings outside a <Text>, which a browser shows and a phone does not. */
export const findStringsOutsideText = node => {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
};
