import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';

const MoreActionsSheet = ({ title, actions, onClose }) => {
  const buildHandler = (action) => () => {
    onClose();
    action();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <Card isFlush>
        <ListRow
          icon="copy-outline"
          title="Duplicate"
          subtitle="Start a new listing from this one, such as the next flat in the building"
          onPress={buildHandler(actions.duplicateListing)}
        />
        <Divider />
        <ListRow icon="people-outline" title="See leads" onPress={buildHandler(actions.openLeads)} />
        <Divider />
        <ListRow icon="eye-outline" title="View listing" onPress={buildHandler(actions.openDetail)} />
      </Card>
    </Sheet>
  );
};

export default MoreActionsSheet;
