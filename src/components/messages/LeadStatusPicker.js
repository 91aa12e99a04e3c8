import { Fragment } from 'react';

import { useAccount } from '../../hooks/useRuntime';
import { colors } from '../../theme';
import { playSelectionHaptic } from '../../utils/feedback';
import { LEAD_STATUSES } from '../../utils/leadStatuses';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Field from '../common/Field';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

/** The body of a sheet that sets a lead's status. A choice queues the change and calls `onClose`. */
const LeadStatusPicker = ({ conversationId, status, onClose }) => {
  const { writeQueue } = useAccount();

  const handleSelect = (leadStatus) => {
    playSelectionHaptic();
    if (leadStatus !== status) writeQueue.enqueue('setLeadStatus', { conversationId, leadStatus });
    onClose();
  };

  return (
    <Field label="Lead status" hint="Only you can see this">
      <Card isFlush role="radiogroup" aria-label="Lead status">
        {Object.entries(LEAD_STATUSES).map(([value, { title, description, icon }], index) => (
          <Fragment key={value}>
            {index > 0 && <Divider />}
            <ListRow
              role="radio"
              aria-checked={value === status}
              icon={icon}
              title={title}
              subtitle={description}
              accessory={
                <Icon
                  name={value === status ? 'checkmark-circle' : 'ellipse-outline'}
                  size="large"
                  color={value === status ? colors.action : colors.inactive}
                />
              }
              onPress={() => handleSelect(value)}
            />
          </Fragment>
        ))}
      </Card>
    </Field>
  );
};

export default LeadStatusPicker;
