import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAccount, useIsOnline } from '../../hooks/useRuntime';
import { formatPhone } from '../../utils/text';
import Button from '../common/Button';
import Input from '../common/Input';
import Notice from '../common/Notice';

/** The display name and phone. Online it saves at once, to show the server's field errors. Offline it queues. */
const ProfileForm = ({ user, submitTitle, onEdit, onSaved }) => {
  const account = useAccount();
  const isOnline = useIsOnline();
  const phoneInput = useRef(null);
  const [displayName, setDisplayName] = useState(user.displayName ?? '');
  const [phone, setPhone] = useState(formatPhone(user.phone ?? ''));

  const save = useMutation({
    async mutationFn() {
      const update = { displayName, phone };
      if (isOnline) account.setUser(await account.services.accounts.updateUser(update));
      else await account.writeQueue.enqueue('updateUser', update);
    },
    onSuccess: onSaved,
  });
  const fieldErrors = save.error?.fieldErrors ?? {};

  const buildChangeHandler = (setValue) => (text) => {
    setValue(text);
    onEdit?.();
  };

  return (
    <>
      <Input
        label="Your name"
        icon="person-outline"
        hint="Shown to the people you message."
        error={fieldErrors.displayName}
        value={displayName}
        onChangeText={buildChangeHandler(setDisplayName)}
        onSubmitEditing={() => phoneInput.current.focus()}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
      />
      <Input
        ref={phoneInput}
        label="Mobile number (optional)"
        icon="call-outline"
        hint="Private. We only use it to fill in listings that you post."
        error={fieldErrors.phone}
        value={phone}
        onChangeText={buildChangeHandler(setPhone)}
        autoComplete="tel"
        inputMode="tel"
      />
      {save.isError && Object.keys(fieldErrors).length === 0 && (
        <Notice tone="danger" icon="alert-circle-outline" message={save.error.message} />
      )}
      <Button title={submitTitle} isLoading={save.isPending} onPress={() => save.mutate()} />
    </>
  );
};

export default ProfileForm;
