import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../styles/theme';
import Dialog from './Dialog';

// Runs task(onProgress) and blocks the app until it resolves, then closes and
// passes its result to onSettled.
export default function ProgressDialog({title, task, onSettled, onClose}) {
  const [percentage, setPercentage] = useState(0);

  const runTask = useEffectEvent(async () => {
    const result = await task(fraction =>
      setPercentage(Math.round(fraction * 100)),
    );
    onClose();
    onSettled(result);
  });

  useEffect(() => {
    runTask();
  }, []);

  return (
    <Dialog title={title} message="This only takes a moment.">
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}>
        <View style={[styles.bar, {width: `${percentage}%`}]} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.ringTrack,
  },
  bar: {height: 8, backgroundColor: colors.accent},
});
