// Stands in for react-native-svg under the icons on the web (see metro.config.js), where tags draw faster.
export const Svg = 'svg';
export const Path = 'path';
