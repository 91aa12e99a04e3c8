/** The warning against the commonest scam, for each role. */
export const PAYMENT_CAUTIONS = {
  renter: 'Never pay an advance or a visit fee before you have seen the home.',
  owner: 'Never scan a QR code or enter your UPI PIN to receive money.',
};
