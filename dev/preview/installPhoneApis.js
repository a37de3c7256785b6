import {BackHandler, TextInput} from 'react-native';
import {enableScreens} from 'react-native-screens';

// The Escape key stands in for Android's back button.
const installBackHandler = () => {
  const handlers = new Set();
  BackHandler.addEventListener = (_, handler) => {
    handlers.add(handler);
    return {remove: () => handlers.delete(handler)};
  };
  document.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      [...handlers].findLast(handler => handler());
    }
  });
};

// Adds the React Native APIs that the app uses and react-native-web lacks.
export const installPhoneApis = () => {
  // Detaches inactive tabs, which is the default only on a phone.
  enableScreens();
  installBackHandler();
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
};
