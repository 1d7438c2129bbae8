import { formatCompactNumber } from '@rumfa/contract/core/compact-numbers';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { COLORS, FONT_FAMILIES } from '@/constants/theme';
import { getAxisTicks } from '@/lib/chart-scale';

import { Text } from './Text';

const Y_AXIS_WIDTH = 44;
const PLOT_TOP = 8;
const PLOT_HEIGHT = 150;
const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
/** Room for the last axis label, which can be wider than its bar. */
const PLOT_RIGHT_MARGIN = 4;
const CHART_HEIGHT = PLOT_BOTTOM + 26;
const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 3;
const MAX_AXIS_LABELS = 7;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const AXIS_FONT = { fontFamily: FONT_FAMILIES.regular, fontSize: 11, fill: COLORS['ink-quiet'] };

export interface ChartBar {
  /** Shown under the bar, such as `Mon` or `14`. With many bars, only some labels are shown. */
  axisLabel: string;
  /** Names the bar in full, such as `Monday, 4 January`. It must be unique in the chart. */
  label: string;
  value: number;
}

interface BarChartProps {
  /** Names the chart for screen readers. */
  label: string;
  bars: ChartBar[];
  formatValue(value: number): string;
  formatTick?(value: number): string;
}

interface PlotProps {
  bars: ChartBar[];
  width: number;
  selectedIndex: number;
  formatTick(value: number): string;
}

function getColumnWidth(chartWidth: number, barCount: number): number {
  return (chartWidth - Y_AXIS_WIDTH - PLOT_RIGHT_MARGIN) / Math.max(barCount, 1);
}

function getColumnCenter(columnWidth: number, index: number): number {
  return Y_AXIS_WIDTH + (index + 0.5) * columnWidth;
}

function Plot({ bars, width, selectedIndex, formatTick }: PlotProps): ReactNode {
  const ticks = getAxisTicks(Math.max(0, ...bars.map(({ value }) => value)));
  const heightPerUnit = PLOT_HEIGHT / Math.max(1, ...ticks);
  const columnWidth = getColumnWidth(width, bars.length);
  const barWidth = Math.min(columnWidth * 0.7, MAX_BAR_WIDTH);
  const labelInterval = Math.ceil(bars.length / MAX_AXIS_LABELS);

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {ticks.map((tick) => {
        const y = PLOT_BOTTOM - tick * heightPerUnit;
        return (
          <G key={tick}>
            <SvgText {...AXIS_FONT} x={0} y={y + 4}>
              {formatTick(tick)}
            </SvgText>
            <Line x1={Y_AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={COLORS.edge} />
          </G>
        );
      })}
      {bars.map(({ label, axisLabel, value }, index) => {
        const centerX = getColumnCenter(columnWidth, index);
        const height = Math.max(value * heightPerUnit, MIN_BAR_HEIGHT);
        return (
          <G key={label}>
            {value > 0 && (
              <Rect
                x={centerX - barWidth / 2}
                y={PLOT_BOTTOM - height}
                width={barWidth}
                height={height}
                rx={Math.min(barWidth * 0.3, height / 2)}
                fill={index === selectedIndex ? COLORS.ink : COLORS.brand}
              />
            )}
            {index % labelInterval === 0 && (
              <SvgText {...AXIS_FONT} x={centerX} y={PLOT_BOTTOM + 20} textAnchor="middle">
                {axisLabel}
              </SvgText>
            )}
          </G>
        );
      })}
    </Svg>
  );
}

/**
 * A tap or drag anywhere selects the nearest bar and shows its value. Until then, the last bar above
 * zero is selected. Screen readers step through the bars as they do through a slider.
 */
export function BarChart({
  label,
  bars,
  formatValue,
  formatTick = formatCompactNumber,
}: BarChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const [selectedLabel, setSelectedLabel] = useState<string>();

  const selectedBar =
    bars.find((bar) => bar.label === selectedLabel) ?? bars.findLast(({ value }) => value > 0);
  const selectedIndex = bars.findIndex((bar) => bar === selectedBar);
  const selectedCenter = getColumnCenter(getColumnWidth(width, bars.length), selectedIndex);
  const tooltipLeft = Math.max(
    Y_AXIS_WIDTH,
    Math.min(selectedCenter - tooltipWidth / 2, width - tooltipWidth),
  );

  function selectBar(index: number): void {
    setSelectedLabel(bars[Math.max(0, Math.min(index, bars.length - 1))]?.label);
  }

  function selectNearestBar({ nativeEvent }: GestureResponderEvent): void {
    selectBar(
      Math.floor((nativeEvent.locationX - Y_AXIS_WIDTH) / getColumnWidth(width, bars.length)),
    );
  }

  return (
    <View>
      <View aria-hidden className="min-h-[32px] items-start">
        {selectedBar && (
          <View
            className="items-center"
            style={{ transform: [{ translateX: tooltipLeft }] }}
            onLayout={({ nativeEvent }) => setTooltipWidth(nativeEvent.layout.width)}
          >
            <Text variant="tabLabel">{selectedBar.label}</Text>
            <Text variant="chip">{formatValue(selectedBar.value)}</Text>
          </View>
        )}
      </View>
      <View aria-hidden style={{ height: CHART_HEIGHT }}>
        {width > 0 && (
          <Plot bars={bars} width={width} selectedIndex={selectedIndex} formatTick={formatTick} />
        )}
      </View>
      {/* It has no children, because locationX is relative to the innermost touched view. */}
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={bars.length - 1}
        aria-valuenow={Math.max(selectedIndex, 0)}
        aria-valuetext={selectedBar && `${selectedBar.label}: ${formatValue(selectedBar.value)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        className="absolute inset-0"
        onAccessibilityAction={({ nativeEvent }) =>
          selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearestBar}
        onResponderMove={selectNearestBar}
      />
    </View>
  );
}
