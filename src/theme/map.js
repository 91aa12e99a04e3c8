export const mapColors = {
  /** The tiles' land colour, shown until they load. */
  land: '#EEF1F5',
  viewedPin: '#E3E8F0',
  pinBorder: '#B8C4D6',
  halo: 'rgba(23, 105, 224, 0.22)',
  /** From the top of the screen down, so that pins and labels recede under the status bar and the controls. */
  headerFade: ['rgba(246, 248, 252, 0.96)', 'rgba(246, 248, 252, 0.88)', 'rgba(246, 248, 252, 0)'],
  creditFill: 'rgba(255, 255, 255, 0.8)',
  histogramBar: '#D5DEEC',
};

/** Short enough to stay inside a marker's frame, where Android clips it. */
export const pinShadow = { boxShadow: '0 1px 3px rgba(7, 26, 61, 0.3)' };

export const creditText = { fontSize: 11, lineHeight: 16 };

export const mapSizes = {
  pinHeight: 30,
  selectedPinHeight: 36,
  /** The widest character of a rent label. */
  pinCharacter: 9,
  pinPadding: 8,
  pinHeart: 14,
  /** What the selected pin and the shadow add to each side of a pin. */
  pinMargin: 7,
  cluster: 38,
  clusterHalo: 48,
  emblem: 34,
  stemWidth: 3,
  stemHeight: 10,
  locationDot: 18,
  searchBar: 54,
  headerFade: 150,
  previewPhoto: 120,
  narrowPreviewPhoto: 76,
  /** The map under the controls at the top, and under the buttons and the preview card. */
  coveredTop: 190,
  coveredBottom: 230,
  /** A narrow window has no buttons above the card. */
  narrowCoveredBottom: 170,
  /** No list card is shorter. */
  minListCard: 280,
  histogramHeight: 64,
  minBarHeight: 3,
  sliderThumb: 28,
};

/** A marker's z-index is fixed when it is created. */
export const markerLayers = { reference: 1, listing: 2, selected: 3 };
