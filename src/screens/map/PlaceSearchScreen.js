const PlaceSearchScreen = () => null;

export default PlaceSearchScreen;
