/** The largest rental markets, as the server's places, so that they can be offered with no request. */
export default [
  ['Bengaluru', 12.9719, 77.5937],
  ['Mumbai', 19.0728, 72.8826],
  ['Delhi', 28.633, 77.219],
  ['Hyderabad', 17.395, 78.47],
  ['Pune', 18.5196, 73.8554],
  ['Chennai', 13.06, 80.25],
  ['Gurugram', 28.4595, 77.04],
  ['Noida', 28.57, 77.355],
  ['Kolkata', 22.5626, 88.363],
  ['Ahmedabad', 23.0258, 72.58],
].map(([name, lat, lng]) => ({ id: name.toLowerCase(), name, city: name, lat, lng, kind: 'city' }));
