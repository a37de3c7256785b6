import {useEffect, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import Screen from '../components/common/Screen';
import {layout} from '../styles/layout';
import {colors} from '../styles/theme';

const INDICATOR_DELAY_MS = 600;

// Matches the launch screen, and shows an indicator only when the read is slow.
export default function LoadingScreen() {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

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
