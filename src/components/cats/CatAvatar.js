import AppText from '../common/AppText';
import Avatar from '../common/Avatar';

export default function CatAvatar({cat, size}) {
  const [initial] = cat.name;
  return (
    <Avatar photoUri={cat.photoUri} size={size}>
      <AppText
        variant="title"
        color="accent"
        maxFontSizeMultiplier={1}
        style={{fontSize: size * 0.4, lineHeight: size * 0.56}}>
        {initial.toUpperCase()}
      </AppText>
    </Avatar>
  );
}
