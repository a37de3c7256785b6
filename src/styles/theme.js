import {DarkTheme} from '@react-navigation/native';
import {MD3DarkTheme, configureFonts} from 'react-native-paper';

export const colors = {
  background: '#2B2825',
  surface: '#221F1C',
  textPrimary: '#F3EFE0',
  textSecondary: '#B9B1A3',
  accent: '#E8B84A',
  accentWash: 'rgba(232, 184, 74, 0.08)',
  accentTint: 'rgba(232, 184, 74, 0.16)',
  accentBorder: 'rgba(232, 184, 74, 0.34)',
  error: '#D98A3D',
  outline: '#7D7466',
  ringTrack: '#453E35',
  divider: 'rgba(243, 239, 224, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  transparent: 'transparent',
};

export const spacing = {tight: 4, small: 8, gap: 12, gutter: 16, section: 24};

export const radii = {control: 8, card: 12, sheet: 20, round: 999};

export const MIN_TOUCH_SIZE = 44;

export const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export const typography = {
  display: {fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36},
  title: {fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 31},
  header: {fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24},
  section: {fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22},
  button: {fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20},
  row: {fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20},
  input: {fontFamily: fontFamilies.regular, fontSize: 16},
  body: {fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21},
  secondary: {fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16},
};

export const paperTheme = {
  ...MD3DarkTheme,
  // Each weight is its own font family, so fontWeight must stay normal.
  fonts: configureFonts({
    config: {
      fontFamily: fontFamilies.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.surface,
    secondaryContainer: colors.accentTint,
    onSecondaryContainer: colors.accent,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.textPrimary,
    surfaceVariant: colors.ringTrack,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.ringTrack,
    onSurfaceDisabled: colors.textSecondary,
    inverseSurface: colors.textPrimary,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.surface,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.error,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.accent,
  },
};
