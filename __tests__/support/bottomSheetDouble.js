// The library needs native layout, and its own mock omits the handle and footer.
import {ScrollView, TextInput} from 'react-native';

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetFooter = ({children}) => children;

export default function BottomSheet({
  handleComponent: Handle,
  footerComponent: Footer,
  children,
}) {
  return (
    <>
      <Handle />
      {children}
      <Footer />
    </>
  );
}
