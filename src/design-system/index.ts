export { useFontsReady } from './fonts/useFontsReady';
export { colorTokens } from './tokens/colors';
export * from './tokens/dimensions';
export { TONE_STYLES, type Tone } from './tones';
