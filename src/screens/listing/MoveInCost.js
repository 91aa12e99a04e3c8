import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import { formatRupees } from '../../utils/money';
import { formatCount } from '../../utils/text';
import DetailRow from './DetailRow';
import Section from './Section';

const MoveInCost = ({ listing: { rent, deposit, maintenance } }) => {
  const depositMonths = Number((deposit / rent).toFixed(1));
  return (
    <Section title="Cost to move in">
      <Card>
        <DetailRow
          name={depositMonths > 0 ? `Deposit (${formatCount(depositMonths, 'month')})` : 'Deposit'}
          value={formatRupees(deposit)}
        />
        <DetailRow
          name={maintenance > 0 ? 'First month with maintenance' : 'First month'}
          value={formatRupees(rent + maintenance)}
        />
        <Divider />
        <DetailRow name="Total" value={formatRupees(deposit + rent + maintenance)} isTotal />
      </Card>
    </Section>
  );
};

export default MoveInCost;
