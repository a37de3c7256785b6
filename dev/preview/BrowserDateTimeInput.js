import {colors, radii, typography} from '../../src/styles/theme';

const style = {
  ...typography.input,
  alignSelf: 'stretch',
  margin: '0 20px 8px',
  padding: 14,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.control,
  background: 'none',
  color: colors.textPrimary,
  outlineColor: colors.accent,
};

export default function BrowserDateTimeInput({onChangeText, ...props}) {
  return (
    <input
      onChange={event => onChangeText(event.target.value)}
      style={style}
      {...props}
    />
  );
}
