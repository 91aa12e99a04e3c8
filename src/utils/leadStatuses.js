/** How each lead status is shown. `tone` is a key of the theme's tones. */
export const LEAD_STATUSES = {
  new: { title: 'New', description: 'Waiting for your reply', icon: 'sparkles-outline', tone: 'success' },
  contacted: {
    title: 'Contacted',
    description: 'You have replied or called',
    icon: 'chatbubble-outline',
    tone: 'info',
  },
  closed: { title: 'Closed', description: 'Nothing more to do', icon: 'archive-outline', tone: 'neutral' },
};
