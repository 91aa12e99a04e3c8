const ListingDetailScreen = () => null;

export default ListingDetailScreen;
