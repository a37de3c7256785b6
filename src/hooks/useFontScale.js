import {useWindowDimensions} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.2;

export const useFontScale = () => useWindowDimensions().fontScale;

// True when side-by-side text no longer fits and rows become columns.
export const useIsLargeText = () => useFontScale() >= MIN_LARGE_FONT_SCALE;
