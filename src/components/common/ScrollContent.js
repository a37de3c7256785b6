import {ScrollView} from 'react-native';
import {layout} from '../../styles/layout';

export default function ScrollContent({contentStyle, ...props}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.listContent, layout.cardGap, contentStyle]}
      {...props}
    />
  );
}
