/** By the `kind` of the history store's workplace. */
export default {
  work: { title: 'Your workplace', actionTitle: 'Set as my workplace', icon: 'briefcase' },
  college: { title: 'Your college', actionTitle: 'Set as my college', icon: 'school' },
};
