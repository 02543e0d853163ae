import {StyleSheet} from 'react-native';

const styleByProperty = {};

/**
 * The shared style `{[property]: value}`, or undefined without a `value`. Unlike
 * an inline style it is processed once; pass only values from a small set.
 */
export function getStyle(property, value) {
  if (value === undefined) {
    return undefined;
  }
  styleByProperty[property] ??= {};
  const styleByValue = styleByProperty[property];
  styleByValue[value] ??= StyleSheet.create({style: {[property]: value}}).style;
  return styleByValue[value];
}
