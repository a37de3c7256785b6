import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Polyline, Text} from 'react-native-svg';
import {formatDecimal} from '../../domain/weight';
import {colors, fontFamilies} from '../../styles/theme';

const HEIGHT = 116;
const PLOT = {top: 8, bottom: 88, left: 44, rightMargin: 8};
const MAX_DOT_COUNT = 24;

const LABEL_PROPS = {
  fill: colors.textSecondary,
  fontFamily: fontFamilies.regular,
  fontSize: 11,
};

const getLabelAnchor = fraction => {
  if (fraction === 0) {
    return 'start';
  }
  return fraction === 1 ? 'end' : 'middle';
};

// chart is the result of buildWeightChart.
export default function WeightChart({chart, label, decimalSeparator}) {
  const [width, setWidth] = useState(0);
  const {points, ticks, dateLabels} = chart;
  const toX = x => PLOT.left + x * (width - PLOT.left - PLOT.rightMargin);
  const toY = y => PLOT.top + y * (PLOT.bottom - PLOT.top);
  const isDense = points.length > MAX_DOT_COUNT;
  const dots = isDense ? points.slice(-1) : points;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}>
      <Svg width={width} height={HEIGHT}>
        {ticks.map(({value, y}) => (
          <G key={value}>
            <Line
              x1={PLOT.left - 8}
              x2={width}
              y1={toY(y)}
              y2={toY(y)}
              stroke={colors.divider}
            />
            <Text {...LABEL_PROPS} y={toY(y) + 4}>
              {formatDecimal(value, decimalSeparator)}
            </Text>
          </G>
        ))}
        {dateLabels.map((text, index) => {
          const x =
            dateLabels.length > 1 ? index / (dateLabels.length - 1) : 0.5;
          return (
            <Text
              key={index}
              {...LABEL_PROPS}
              x={toX(x)}
              y={HEIGHT - 4}
              textAnchor={getLabelAnchor(x)}>
              {text}
            </Text>
          );
        })}
        <Polyline
          points={points.map(({x, y}) => `${toX(x)},${toY(y)}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={isDense ? 1 : 2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {dots.map(({x, y}, index) => (
          <Circle
            key={index}
            cx={toX(x)}
            cy={toY(y)}
            r={3.5}
            fill={colors.accent}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({chart: {height: HEIGHT}});
