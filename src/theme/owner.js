export const ownerSizes = {
  narrowThumbnail: 76,
  progressTrack: 4,
  editorMap: 250,
  photoPreviewHeight: 88,
  photoPreviewWidth: 116,
  photoSourceTile: 96,
  chartHeight: 150,
  chartAxisWidth: 36,
  maxBarWidth: 28,
  barRadius: 4,
};
