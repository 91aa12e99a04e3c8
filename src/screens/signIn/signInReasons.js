/** What the sign-in screen's panel says, by the action that asked for sign-in. */
export default {
  account: { title: 'Welcome to Thikana', message: 'Save homes, get alerts and talk to owners, with no broker.' },
  favourite: { title: 'Keep this home', message: 'Sign in to save favourites and come back to them any time.' },
  search: { title: 'Hear about new homes first', message: 'Sign in to save this search and get its alerts.' },
  message: { title: 'Talk to the owner', message: 'Sign in to send a message. Your e-mail and phone stay private.' },
  post: { title: 'Post your property', message: 'Sign in to list it for free and hear from renters directly.' },
  report: {
    title: 'Report a listing',
    message: 'Sign in to tell us what is wrong. The owner is not told who reported it.',
  },
  expired: { title: 'Please sign in again', message: 'Your session has ended. Your drafts and messages are safe.' },
};
