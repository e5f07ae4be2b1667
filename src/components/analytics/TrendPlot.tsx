import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { HIGH_SCORE_THRESHOLD } from '@/lib/scores';
import { useFontScale } from '@/components/ui';
import type { PlotArea, TrendLayout } from '@/lib/trend';
import { colors, fontFamilies } from '@/theme';

/** With less space between points, their markers would merge, so they are omitted. */
const MIN_MARKER_INTERVAL = 12;
const AXIS_LABEL_OFFSET = 10;
const AXIS_FONT_SIZE = 11;

interface TrendPlotProps {
  layout: TrendLayout;
  area: PlotArea;
  selectedIndex: number;
  width: number;
  height: number;
}

/** Draws the trend's grid, line and markers. */
export function TrendPlot({
  layout: { points, ticks },
  area,
  selectedIndex,
  width,
  height,
}: TrendPlotProps): ReactElement {
  const axisFontSize = AXIS_FONT_SIZE * useFontScale();
  const right = area.left + area.width;
  const bottom = area.top + area.height;
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const markers = area.width / points.length >= MIN_MARKER_INTERVAL ? points : [];
  const selectedPoint = points[selectedIndex];

  return (
    <Svg width={width} height={height}>
      {points.length > 1 && (
        <Polygon
          points={`${area.left},${bottom} ${linePoints} ${right},${bottom}`}
          fill={colors.accent}
          fillOpacity={0.09}
        />
      )}
      {ticks.map(({ score, y }) => {
        const isThreshold = score === HIGH_SCORE_THRESHOLD;
        return (
          <Fragment key={score}>
            <Line
              x1={area.left}
              x2={right}
              y1={y}
              y2={y}
              stroke={isThreshold ? colors.success : colors.backgroundDot}
              strokeDasharray={isThreshold ? '4 4' : undefined}
            />
            <SvgText
              x={area.left - AXIS_LABEL_OFFSET}
              y={y + axisFontSize / 3}
              textAnchor="end"
              fontFamily={isThreshold ? fontFamilies.semiBold : fontFamilies.regular}
              fontSize={axisFontSize}
              fill={isThreshold ? colors.success : colors.textSecondary}
            >
              {score}
            </SvgText>
          </Fragment>
        );
      })}
      <Polyline
        points={linePoints}
        fill="none"
        stroke={colors.accent}
        strokeWidth={markers.length > 0 ? 2.5 : 1.75}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {markers.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3}
          fill={colors.surface}
          stroke={colors.accent}
          strokeWidth={2}
        />
      ))}
      {selectedPoint && (
        <>
          <Line
            x1={selectedPoint.x}
            x2={selectedPoint.x}
            y1={0}
            y2={selectedPoint.y}
            stroke={colors.text}
            strokeOpacity={0.35}
          />
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={6.5}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
