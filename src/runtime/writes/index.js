import accountWrites from './accountWrites';
import conversationWrites from './conversationWrites';
import ownerWrites from './ownerWrites';
import renterWrites from './renterWrites';

/** Every kind of queued write. Devices store these names and their payloads, so a change needs a migration. */
export default { ...accountWrites, ...conversationWrites, ...ownerWrites, ...renterWrites };
