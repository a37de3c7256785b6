import {Children} from 'react';
import {View} from 'react-native';
import ListItem from './ListItem';

export default function ListCard({children}) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <ListItem key={row.key} index={index} count={rows.length}>
          {row}
        </ListItem>
      ))}
    </View>
  );
}
