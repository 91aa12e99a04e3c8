import Screen from '../../components/common/Screen';
import SignInPrompt from '../../components/common/SignInPrompt';
import TabHeader from '../../components/common/TabHeader';
import { useUser } from '../../hooks/useRuntime';
import ConversationList from './ConversationList';

const InboxScreen = () => {
  const user = useUser();
  return (
    <Screen hasDarkTop>
      <TabHeader title="Inbox" />
      {user ? (
        <ConversationList />
      ) : (
        <SignInPrompt
          reason="message"
          icon="chatbubbles-outline"
          title="Talk to owners directly"
          message="Sign in to ask about a home and fix a visit, with no broker in between."
        />
      )}
    </Screen>
  );
};

export default InboxScreen;
