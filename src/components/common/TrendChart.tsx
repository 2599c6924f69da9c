import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Severity } from '../../domain/alerts/finding';
import { FONTS } from '../../styles/theme';

const MARGIN = { left: 36, right: 20, top: 10, bottom: 26 };
const Y_PADDING_RATIO = 0.08;
/** In drawing order. One path holds all markers of a kind, since each element is a native view. */
const MARKER_KINDS = ['normal', 'warning', 'urgent'] as const;

export interface ChartPoint {
  x: number;
  y: number;
  severity?: Severity;
}

export interface ChartTick {
  value: number;
  label: string;
}

interface Props {
  /** Summarizes the chart for screen readers. */
  label: string;
  series: readonly (readonly ChartPoint[])[];
  xTicks: readonly ChartTick[];
  yTicks: readonly number[];
  /** The normal range, shaded. */
  band?: readonly { x: number; low: number; high: number }[];
  height?: number;
}

function createScale(
  values: readonly number[],
  start: number,
  end: number,
  paddingRatio = 0,
): (value: number) => number {
  const span = Math.max(...values) - Math.min(...values) || 1;
  const min = Math.min(...values) - span * paddingRatio;
  return value => start + ((value - min) / (span * (1 + 2 * paddingRatio))) * (end - start);
}

function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** The axes cover the ticks and grow to include every point. */
export function TrendChart({
  label,
  series,
  xTicks,
  yTicks,
  band = [],
  height = 170,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const points = series.flat();
  const scaleX = createScale(
    [...xTicks.map(tick => tick.value), ...points.map(point => point.x)],
    MARGIN.left + 6,
    width - MARGIN.right,
  );
  const scaleY = createScale(
    [...yTicks, ...points.map(point => point.y), ...band.flatMap(({ low, high }) => [low, high])],
    height - MARGIN.bottom,
    MARGIN.top,
    Y_PADDING_RATIO,
  );
  const formatPoints = (list: readonly ChartPoint[]): string =>
    list.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ');
  const bandOutline = [
    ...band.map(({ x, high }) => ({ x, y: high })),
    ...band.map(({ x, low }) => ({ x, y: low })).reverse(),
  ];
  const pointColors = { normal: colors.primary, warning: colors.warning, urgent: colors.danger };
  const labelStyle = { fontFamily: FONTS.regular, fontSize: 12, fill: colors.textSecondary };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width="100%" height={height}>
          {band.length > 0 && (
            <Polygon points={formatPoints(bandOutline)} fill={colors.primarySubtle} />
          )}
          {yTicks.map(tick => (
            <Fragment key={tick}>
              <Line
                x1={MARGIN.left}
                x2={width - MARGIN.right}
                y1={scaleY(tick)}
                y2={scaleY(tick)}
                stroke={colors.divider}
              />
              <SvgText {...labelStyle} x={MARGIN.left - 6} y={scaleY(tick) + 4} textAnchor="end">
                {tick}
              </SvgText>
            </Fragment>
          ))}
          {xTicks.map(tick => (
            <SvgText
              key={tick.value}
              {...labelStyle}
              x={scaleX(tick.value)}
              y={height - 6}
              textAnchor="middle"
            >
              {tick.label}
            </SvgText>
          ))}
          {series.map(
            (line, index) =>
              line.length > 1 && (
                <Polyline
                  key={index}
                  points={formatPoints(line)}
                  fill="none"
                  stroke={colors.primary}
                  strokeWidth={2}
                />
              ),
          )}
          {MARKER_KINDS.map(kind => {
            const radius = kind === 'normal' ? 3.5 : 6;
            const outlines = points
              .filter(({ severity = 'normal' }) => severity === kind)
              .map(({ x, y }) => buildCirclePath(scaleX(x), scaleY(y), radius));
            return (
              outlines.length > 0 && (
                <Path key={kind} d={outlines.join('')} fill={pointColors[kind]} />
              )
            );
          })}
        </Svg>
      )}
    </View>
  );
}
