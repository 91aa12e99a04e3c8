import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import Text from '../../components/common/Text';
import { borders, colors, spacing, typography } from '../../theme';
import { ownerSizes } from '../../theme/owner';
import { formatDate } from '../../utils/dates';
import { findAxisMaximum, SECTION_COUNT } from './chartData';

const BAR_WIDTH_FRACTION = 0.66;
const MAX_LABELLED_BAR_COUNT = 7;
const formatAxisLabel = (label) => (label >= 1000 ? `${label / 1000}k` : String(Number(label)));

const listWeekdays = (bars) => bars.map(({ date }) => format(parseISO(date), 'EEE'));
const listEndDates = (bars) => [formatDate(bars[0].date), 'Today'];

/** Fits every bar into its own width, and highlights `peakBar`. */
const DailyBarChart = ({ bars, peakBar, label }) => {
  const [width, setWidth] = useState(0);
  const plotWidth = width - ownerSizes.chartAxisWidth;
  const slotWidth = plotWidth / bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_FRACTION, ownerSizes.maxBarWidth);
  const barGap = slotWidth - barWidth;
  const isEachBarLabelled = bars.length <= MAX_LABELLED_BAR_COUNT;
  const barRadius = Math.min(ownerSizes.barRadius, barWidth / 2);

  return (
    <View accessible role="img" aria-label={label} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={styles.plot}>
        {width > 0 && (
          <BarChart
            data={bars.map((bar) => ({ value: bar.value, frontColor: bar === peakBar ? colors.panel : colors.action }))}
            width={plotWidth - barGap / 2}
            height={ownerSizes.chartHeight}
            barWidth={barWidth}
            barBorderTopLeftRadius={barRadius}
            barBorderTopRightRadius={barRadius}
            spacing={barGap}
            initialSpacing={0}
            endSpacing={0}
            maxValue={findAxisMaximum(peakBar.value)}
            noOfSections={SECTION_COUNT}
            formatYLabel={formatAxisLabel}
            yAxisLabelWidth={ownerSizes.chartAxisWidth + barGap / 2}
            yAxisTextStyle={typography.caption}
            yAxisThickness={0}
            xAxisColor={colors.border}
            xAxisThickness={borders.thin}
            xAxisLabelsHeight={0}
            rulesType="solid"
            rulesColor={colors.skeleton}
            allowFontScaling={false}
            disablePress
            disableScroll
          />
        )}
      </View>
      <View style={styles.dates}>
        {(isEachBarLabelled ? listWeekdays(bars) : listEndDates(bars)).map((text) => (
          <Text
            key={text}
            variant="caption"
            align="center"
            allowFontScaling={false}
            style={isEachBarLabelled && styles.weekday}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { minHeight: ownerSizes.chartHeight + spacing.gutter, pointerEvents: 'none' },
  weekday: { flex: 1 },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: ownerSizes.chartAxisWidth },
});

export default DailyBarChart;
