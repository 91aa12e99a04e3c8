const MyListingsScreen = () => null;

export default MyListingsScreen;
