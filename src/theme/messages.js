export const messageSizes = {
  /** The listing photo above a thread and in the leads filter. */
  listingPhoto: 44,
  allListingsOption: 84,
  listingOption: 228,
  bubbleMaxWidth: '82%',
  bubbleTailRadius: 4,
  composerMaxHeight: 104,
  /** Within this distance of the newest message, a thread scrolls to each new one. */
  autoscrollDistance: 80,
};
