const ListingStatsScreen = () => null;

export default ListingStatsScreen;
