import { useRef } from 'react';

import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import { useAccount } from '../../hooks/useRuntime';
import Composer from './Composer';
import MessageList from './MessageList';
import NewThread from './NewThread';
import { getThreadKey } from './queuedChanges';
import ReadOnlyFooter from './ReadOnlyFooter';
import ThreadHeader from './ThreadHeader';
import useThread from './useThread';

const Thread = ({ conversation, isResolving }) => {
  const { userId } = useAccount();
  const { history, messages, sendMessage } = useThread(conversation);
  const listRef = useRef(null);
  const userRole = conversation.renterId === userId ? 'renter' : 'owner';
  const isOpen = conversation.state === 'open';

  const handleSend = (text) => {
    sendMessage(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  };

  const renderBody = () => {
    if (messages.length > 0) {
      return <MessageList ref={listRef} messages={messages} history={history} userRole={userRole} canSend={isOpen} />;
    }
    if (isResolving) return <Skeleton layout="text" count={2} />;
    if (!history.isLoaded)
      return <QueryFallback query={history.query} subject="these messages" skeletonLayout="text" />;
    return <NewThread canSend={isOpen} onSend={handleSend} />;
  };

  return (
    <Screen>
      <ThreadHeader conversation={conversation} userRole={userRole} />
      {renderBody()}
      {isOpen ? (
        <Composer threadKey={getThreadKey(conversation, userId)} onSend={handleSend} />
      ) : (
        <ReadOnlyFooter conversation={conversation} />
      )}
    </Screen>
  );
};

export default Thread;
