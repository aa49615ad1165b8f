import _ from 'lodash';
import {RAW_TEXT} from '../../support/rawText';

const TEXT_PROPS = [
  'accessibilityLabel',
  'accessibilityHint',
  'aria-label',
  'placeholder',
];

const findRawText = text =>
  _.isString(text) && RAW_TEXT.test(text) ? [`Raw text: "${text}"`] : [];

/** Checks the output of `screen.toJSON()`. A browser displays text outside Text, and a phone does not. */
export function findTreeProblems(node, parentType) {
  if (Array.isArray(node)) {
    return node.flatMap(child => findTreeProblems(child, parentType));
  }
  if (_.isString(node)) {
    return parentType === 'Text'
      ? findRawText(node)
      : [`"${node}" is a child of ${parentType}, not of Text`];
  }
  return [
    ...TEXT_PROPS.flatMap(name => findRawText(node.props[name])),
    ...findTreeProblems(node.children ?? [], node.type),
  ];
}
