import { View } from 'react-native';
import Card from '../../components/common/Card';
import Text from '../../components/common/Text';
import { formatDate } from '../../utils/dates';
import { groupDigits } from '../../utils/money';
import { buildBars, describeBarPeriod } from './chartData';
import DailyBarChart from './DailyBarChart';

function describePeak({ date, value }, daysPerBar, noun) {
  if (value === 0) return `No ${noun}s in this period yet`;
  const period = daysPerBar === 1 ? 'on' : `in the ${describeBarPeriod(daysPerBar)} from`;
  return `Best: ${groupDigits(value)} ${value === 1 ? noun : `${noun}s`} ${period} ${formatDate(date)}`;
}

const ChartCard = ({ daily, counter, dayCount }) => {
  const { bars, daysPerBar } = buildBars(daily, counter.dailyField, dayCount);
  const peakBar = bars.reduce((peak, bar) => (bar.value >= peak.value ? bar : peak));
  const title = `${counter.title} per ${describeBarPeriod(daysPerBar)}`;
  const valueList = bars.map(({ date, value }) => `${formatDate(date)}: ${value}`).join(', ');

  return (
    <Card>
      <View>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="caption">{describePeak(peakBar, daysPerBar, counter.noun)}</Text>
      </View>
      <DailyBarChart bars={bars} peakBar={peakBar} label={`${title}. ${valueList}`} />
    </Card>
  );
};

export default ChartCard;
