import AppText from './AppText';
import Card from './Card';

export default function PlaceholderCard({text}) {
  return (
    <Card>
      <AppText color="textSecondary">{text}</AppText>
    </Card>
  );
}
