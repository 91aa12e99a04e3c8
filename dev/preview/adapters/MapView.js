const MapView = () => null;

export default MapView;
