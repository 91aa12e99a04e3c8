import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const OPTIONS = { service: 'thikana.session' };

export default {
  async readToken() {
    try {
      const credentials = await getGenericPassword(OPTIONS);
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android's keystore can lose its key, after which only a new sign-in helps.
      console.warn('getGenericPassword failed', error);
      return null;
    }
  },
  // The background task reads the token while the phone is locked.
  writeToken: (token) =>
    setGenericPassword('token', token, { ...OPTIONS, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clearToken: () => resetGenericPassword(OPTIONS),
};
