import Notice from '../../components/common/Notice';
import { PAYMENT_CAUTIONS } from '../../utils/cautions';

const PaymentCaution = ({ userRole }) => (
  <Notice tone="warning" icon="shield-checkmark-outline" message={PAYMENT_CAUTIONS[userRole]} />
);

export default PaymentCaution;
