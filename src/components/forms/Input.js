import {createContext, useContext, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, spacing, typography} from '../../styles/theme';
import AppText from '../common/AppText';
import {inputStyles} from './inputStyles';

// A sheet provides BottomSheetTextInput, which moves it above the keyboard.
export const TextInputContext = createContext(TextInput);

export default function Input({suffix, isInvalid, style, ...props}) {
  const InputComponent = useContext(TextInputContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.frame,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
        style,
      ]}>
      <InputComponent
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        // A multiline input then grows, and iOS keeps its caret in view.
        scrollEnabled={false}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {suffix && (
        <AppText variant="secondary" color="textSecondary">
          {suffix}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.gap,
    color: colors.textPrimary,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 94, textAlignVertical: 'top'},
});
