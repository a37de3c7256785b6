import {ActivityIndicator} from 'react-native';
import Screen from '../components/common/Screen';
import {useDelayedFlag} from '../hooks/useDelayedFlag';
import {layout} from '../styles/layout';
import {colors} from '../styles/theme';

const INDICATOR_DELAY_MS = 600;

// Matches the launch screen, and shows an indicator only when the read is slow.
export default function LoadingScreen() {
  const isSlow = useDelayedFlag(true, INDICATOR_DELAY_MS);

  return (
    <Screen isFullScreen>
      {isSlow && (
        <ActivityIndicator
          aria-label="Opening your records"
          color={colors.accent}
          size="large"
          style={layout.fill}
        />
      )}
    </Screen>
  );
}
