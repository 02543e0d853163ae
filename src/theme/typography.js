import {StyleSheet} from 'react-native';

function defineFont(fontSize, lineHeight, fontWeight, letterSpacing = 0) {
  return {fontFamily: 'Inter', fontSize, lineHeight, fontWeight, letterSpacing};
}

export const typography = StyleSheet.create({
  display: defineFont(30, 38, '700', -0.6),
  title: defineFont(26, 32, '700', -0.5),
  figure: defineFont(20, 26, '700', -0.3),
  heading: defineFont(17, 23, '600', -0.2),
  button: defineFont(16, 21, '600', -0.1),
  bodyStrong: defineFont(15, 21, '600', -0.1),
  body: defineFont(15, 21, '400', -0.1),
  label: defineFont(13, 18, '600'),
  caption: defineFont(13, 18, '400'),
  badge: defineFont(12, 16, '600'),
  footnote: defineFont(12, 16, '400'),
  tab: defineFont(11, 14, '600', -0.1),
});
