import { useState } from 'react';

import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';
import WaitingBadge from '../../components/common/WaitingBadge';
import LeadStatusPicker from '../../components/messages/LeadStatusPicker';
import BlockConfirmation from './BlockConfirmation';
import { getBlockText } from './blockText';

/** One sheet holds both steps, since iOS cannot present a modal while another is being dismissed. */
const ThreadOptions = ({ conversation, onClose }) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, leadStatus, isWaiting } = conversation;
  const { action, question, isBlocking } = getBlockText(conversation);

  return (
    <Sheet title={isConfirming ? question : 'Options'} onClose={onClose}>
      {isConfirming ? (
        <BlockConfirmation conversation={conversation} onClose={onClose} />
      ) : (
        <>
          {leadStatus && <LeadStatusPicker conversationId={id} status={leadStatus} onClose={onClose} />}
          <Card isFlush>
            <ListRow
              icon="ban-outline"
              title={`${action} this person`}
              label={`${action} ${conversation.counterpartName}`}
              isDestructive={isBlocking}
              onPress={() => setIsConfirming(true)}
            />
          </Card>
          {isWaiting && <WaitingBadge />}
        </>
      )}
    </Sheet>
  );
};

export default ThreadOptions;
