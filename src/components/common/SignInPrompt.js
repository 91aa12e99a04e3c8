import useRequireSignIn from '../../hooks/useRequireSignIn';
import EmptyState from './EmptyState';

/** The signed-out state of a tab. `reason` is a key of screens/signIn/signInReasons.js. */
const SignInPrompt = ({ reason, ...emptyStateProps }) => {
  const requireSignIn = useRequireSignIn();
  return <EmptyState actionTitle="Sign in" onAction={() => requireSignIn(reason)} {...emptyStateProps} />;
};

export default SignInPrompt;
